import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { APP_SETTINGS, BUGSNAG_API_KEY, FIREBASE_OPTIONS } from './src/config';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

const services = {
  ...createPhoneServices({
    settings: APP_SETTINGS,
    firebaseOptions: FIREBASE_OPTIONS,
    bugsnagApiKey: BUGSNAG_API_KEY,
  }),
  mediaStore: null,
  createBilling: null,
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
