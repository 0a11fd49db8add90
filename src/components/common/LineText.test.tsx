import { render, screen } from '@testing-library/react-native';
import { LineText } from './LineText';

test.each([
  ['Käsefondue', 'Cheese fondue', ['Cheese fondue', 'Käsefondue']],
  ['PIZZA  MARGHERITA', 'Pizza Margherita', ['Pizza Margherita']],
  ['Rösti', null, ['Rösti']],
  ['Rösti', '', ['Rösti']],
])('"%s" with the translation %j shows %j', (original, translation, expectedTexts) => {
  render(<LineText original={original} translation={translation} />);
  expect(screen.getAllByText(/./).map(text => text.props.children)).toEqual(expectedTexts);
});
