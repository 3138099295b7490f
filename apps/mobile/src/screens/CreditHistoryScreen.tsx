export const CreditHistoryScreen = (): null => null;
