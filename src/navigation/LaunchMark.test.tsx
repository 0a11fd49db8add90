import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { LaunchMark } from './LaunchMark';

test('draws the paths of the native launch screens', () => {
  const svg = readFileSync('assets/icon/mark.svg', 'utf8');
  const expectedPaths = [...svg.matchAll(/ d="([^"]+)"/g)].map(([, path]) => path);
  render(<LaunchMark />);
  const paths = screen.UNSAFE_getAllByType(Path).map(path => path.props.d);
  expect(paths.sort()).toEqual(expectedPaths.sort());
});
