import '../src/i18n';

import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { useToastStore } from '../src/components/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

setUpTests();
// The default of 1 s is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  useToastStore.setState({ toast: undefined });
  onlineManager.setOnline(true);
});
