import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Birthday, CreditKind, ScheduleOption } from '../api/types';

export type TabParamList = {
  Memories: { view?: 'scheduled' | 'drafts' | 'delivered' } | undefined;
  LovedOnes: undefined;
  Store: undefined;
  Settings: undefined;
};

/** Initial values of a form. `mobile` is text as typed, not E.164. */
export interface ContactPrefill {
  name?: string;
  email?: string;
  mobile?: string;
  birthday?: Birthday;
  noDirectContact?: boolean;
}

export type StackParamList = {
  Welcome: undefined;
  Code: { email: string; resendAfterSec: number };
  Password: { email?: string } | undefined;
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LovedOneEdit:
    | {
        lovedOneId?: string;
        prefill?: ContactPrefill;
        /** Saving makes the loved one this draft's recipient. */
        draftId?: string;
        /** The result of `ContactPicker` with `isForTrustedContact`. */
        pickedTrustedContact?: ContactPrefill;
      }
    | undefined;
  ContactPicker: { draftId?: string; isForTrustedContact?: boolean } | undefined;
  LovedOneMemories: { lovedOneId: string };
  Composer:
    | {
        draftId?: string;
        memoryId?: string;
        lovedOneId?: string;
        occasion?: ScheduleOption['kind'];
      }
    | undefined;
  Sending: { draftId: string };
  MemoryDetail: { memoryId: string };
  ShareLink: { memoryId: string };
  /** Goes back after a purchase that provides `missingKind`. */
  StoreModal: { missingKind: CreditKind };
  CreditHistory: undefined;
  SettingsName: undefined;
  SettingsEmail: undefined;
  SettingsPassword: undefined;
  SettingsTimeZone: undefined;
  SettingsPrivacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<keyof StackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with the library's interface.
    interface RootParamList extends StackParamList {}
  }
}
