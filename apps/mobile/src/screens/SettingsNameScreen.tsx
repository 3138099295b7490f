export const SettingsNameScreen = (): null => null;
