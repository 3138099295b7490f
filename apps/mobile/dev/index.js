// The entry point of debug builds on a phone: the native services with the fake store.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native';
import { DevApp } from './DevApp';
import { sandboxBilling } from './SandboxSheet';

const services = createNativeServices(sandboxBilling);

function DebugApp() {
  return <DevApp services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
