export const MemoriesScreen = (): null => null;
