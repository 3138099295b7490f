export const ShareLinkScreen = (): null => null;
