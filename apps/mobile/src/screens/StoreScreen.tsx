export const StoreScreen = (): null => null;
