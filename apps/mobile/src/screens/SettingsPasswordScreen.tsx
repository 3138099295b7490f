export const SettingsPasswordScreen = (): null => null;
