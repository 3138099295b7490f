// The entry point of debug builds on a phone: the native services with the fake store.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { syncNativeAppearance } from '../src/theme/syncNativeAppearance';
import { DevApp } from './DevApp';
import { sandboxBilling } from './SandboxSheet';

const services = createNativeServices(sandboxBilling);
syncNativeAppearance();

function DebugApp() {
  return <DevApp services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
