import { Share as ShareSheet } from 'react-native';

import type { Share } from '../share';

export const nativeShare: Share = {
  async shareText({ title, message }) {
    await ShareSheet.share({ title, message }, { subject: title, dialogTitle: title });
  },
};
