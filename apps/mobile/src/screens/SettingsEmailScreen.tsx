export const SettingsEmailScreen = (): null => null;
