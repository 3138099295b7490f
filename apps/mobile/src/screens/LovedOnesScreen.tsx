export const LovedOnesScreen = (): null => null;
