export const ContactPickerScreen = (): null => null;
