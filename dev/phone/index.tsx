// The entry of debug builds, selected in MainApplication.kt and AppDelegate.swift.
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createDevServices } from './createDevServices';
import { addDevMenuItems } from './devMenu';
import { PHONE_DEV_SETTINGS } from './settings';

const services = createDevServices(PHONE_DEV_SETTINGS);
addDevMenuItems(services.firebase.auth, PHONE_DEV_SETTINGS.address);

function DevRoot() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevRoot);
