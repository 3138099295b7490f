export const ComposerScreen = (): null => null;
