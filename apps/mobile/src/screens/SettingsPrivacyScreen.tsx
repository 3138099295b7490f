export const SettingsPrivacyScreen = (): null => null;
