import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { endSession, startSession } from '../src/api/session';
import { AppFrame } from '../src/components/AppFrame';
import type { StackParamList, TabParamList } from '../src/navigation/routes';
import { ServicesProvider } from '../src/services';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { createMemoryServices } from './services';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

/** The route below the screen under test. It is current after the screen goes back. */
export const PREVIOUS_ROUTE = 'Tabs';
export const TESTED_ROUTE = 'Tested';

const STUB_ROUTES: (keyof StackParamList | keyof TabParamList)[] = [
  'Code',
  'Composer',
  'ContactPicker',
  'CreditHistory',
  'DeleteAccount',
  'DisplayName',
  'LovedOneEdit',
  'LovedOneMemories',
  'LovedOnes',
  'Memories',
  'MemoryDetail',
  'Password',
  'Sending',
  'Settings',
  'SettingsEmail',
  'SettingsName',
  'SettingsPassword',
  'SettingsPrivacy',
  'SettingsTimeZone',
  'ShareLink',
  'Store',
  'StoreModal',
  'Tabs',
  'Welcome',
];

interface RenderOptions {
  params?: object;
  /** Replaces members of the in-memory services. */
  services?: Parameters<typeof createMemoryServices>[0];
  signedIn?: boolean;
}

interface RenderResult {
  services: ReturnType<typeof createMemoryServices>;
  queryClient: QueryClient;
  getCurrentRoute: () => { name: string; params?: object } | undefined;
}

const Stack = createNativeStackNavigator();

function StubScreen(): null {
  return null;
}

/** Renders `screen` with the app's providers, in a stack whose other routes are stubs. */
export async function renderScreen<Props>(
  screen: ComponentType<Props>,
  { params, services: overrides, signedIn = true }: RenderOptions = {},
): Promise<RenderResult> {
  const services = createMemoryServices(overrides);
  const navigationRef = createNavigationContainerRef();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
  await (signedIn
    ? startSession({ accessToken: 'access', refreshToken: 'refresh', userId: TEST_USER_ID })
    : endSession());

  await renderAsync(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ServicesProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer
                ref={navigationRef}
                initialState={{
                  index: 1,
                  routes: [{ name: PREVIOUS_ROUTE }, { name: TESTED_ROUTE, params }],
                }}
              >
                <AppFrame>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name={TESTED_ROUTE} component={screen as ComponentType} />
                    {STUB_ROUTES.map((name) => (
                      <Stack.Screen key={name} name={name} component={StubScreen} />
                    ))}
                  </Stack.Navigator>
                </AppFrame>
              </NavigationContainer>
            </QueryClientProvider>
          </ServicesProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return { services, queryClient, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

export function renderWithProviders(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderResult> {
  return renderScreen(() => element, options);
}
