export const SettingsTimeZoneScreen = (): null => null;
