import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useUser } from '../api/account';
import { useSession } from '../api/session';
import { LaunchView } from '../features/auth/LaunchView';
import { ReceiptSync } from '../features/store/ReceiptSync';
import { CodeScreen } from '../screens/CodeScreen';
import { ComposerScreen } from '../screens/ComposerScreen';
import { ContactPickerScreen } from '../screens/ContactPickerScreen';
import { CreditHistoryScreen } from '../screens/CreditHistoryScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { LovedOneEditScreen } from '../screens/LovedOneEditScreen';
import { LovedOneMemoriesScreen } from '../screens/LovedOneMemoriesScreen';
import { MemoryDetailScreen } from '../screens/MemoryDetailScreen';
import { PasswordScreen } from '../screens/PasswordScreen';
import { SendingScreen } from '../screens/SendingScreen';
import { SettingsEmailScreen } from '../screens/SettingsEmailScreen';
import { SettingsNameScreen } from '../screens/SettingsNameScreen';
import { SettingsPasswordScreen } from '../screens/SettingsPasswordScreen';
import { SettingsPrivacyScreen } from '../screens/SettingsPrivacyScreen';
import { SettingsTimeZoneScreen } from '../screens/SettingsTimeZoneScreen';
import { ShareLinkScreen } from '../screens/ShareLinkScreen';
import { StoreModalScreen } from '../screens/StoreModalScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS = { headerShown: false };
// Not `presentation: 'modal'`: on iOS a native modal would cover sheets, dialogs and toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
    </Stack.Navigator>
  );
}

function SignedInNavigator(): ReactElement {
  const { data: user, isFetched } = useUser();
  // After a failed request the app opens without the user, so that drafts work offline.
  if (!user && !isFetched) return <LaunchView />;

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {user?.displayName === '' ? (
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ContactPicker" component={ContactPickerScreen} />
          <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="LovedOneEdit" component={LovedOneEditScreen} />
          <Stack.Screen name="LovedOneMemories" component={LovedOneMemoriesScreen} />
          <Stack.Screen name="MemoryDetail" component={MemoryDetailScreen} />
          <Stack.Screen name="SettingsEmail" component={SettingsEmailScreen} />
          <Stack.Screen name="SettingsName" component={SettingsNameScreen} />
          <Stack.Screen name="SettingsPassword" component={SettingsPasswordScreen} />
          <Stack.Screen name="SettingsPrivacy" component={SettingsPrivacyScreen} />
          <Stack.Screen name="SettingsTimeZone" component={SettingsTimeZoneScreen} />
          <Stack.Screen name="ShareLink" component={ShareLinkScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Composer" component={ComposerScreen} />
            <Stack.Screen
              name="Sending"
              component={SendingScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="StoreModal" component={StoreModalScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const status = useSession((session) => session.status);
  if (status !== 'signedIn') return <SignedOutNavigator />;
  return (
    <>
      <ReceiptSync />
      <SignedInNavigator />
    </>
  );
}
