export const SendingScreen = (): null => null;
