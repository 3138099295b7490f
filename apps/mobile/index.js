import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';
import { unavailableBilling } from './src/services/native/billing';
import { syncNativeAppearance } from './src/theme/syncNativeAppearance';

const services = createNativeServices(unavailableBilling);
syncNativeAppearance();

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
