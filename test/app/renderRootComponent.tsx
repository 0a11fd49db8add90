import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';

const componentProviders = new Map();

jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, getComponent) => componentProviders.set(name, getComponent));

/** Renders the component that an entry registered. Import this module before the entry. */
export function renderRootComponent() {
  const RootComponent = componentProviders.get(appName)();
  return render(<RootComponent />);
}
