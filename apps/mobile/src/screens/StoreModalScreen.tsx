export const StoreModalScreen = (): null => null;
