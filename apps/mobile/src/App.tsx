import './i18n';

import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ApiProvider } from './api/ApiProvider';
import { AppFrame } from './components/AppFrame';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { ServicesProvider, type Services } from './services';
import { useTheme } from './theme';
import { createNavigationTheme } from './theme/libraryThemes';
import { ThemeProvider } from './theme/ThemeProvider';

const DOCUMENT_TITLE = { enabled: false };

export function App({ services }: { services: Services }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <ServicesProvider services={services}>
              <ApiProvider>
                <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
                  <AppFrame>
                    <RootNavigator />
                  </AppFrame>
                </NavigationContainer>
              </ApiProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
