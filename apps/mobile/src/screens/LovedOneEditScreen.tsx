export const LovedOneEditScreen = (): null => null;
