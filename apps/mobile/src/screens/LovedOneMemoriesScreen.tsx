export const LovedOneMemoriesScreen = (): null => null;
