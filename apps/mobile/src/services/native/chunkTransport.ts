import { fromByteArray } from 'react-native-quick-base64';

import type { ChunkTransport } from '../chunkTransport';

/**
 * React Native's XMLHttpRequest converts a binary body to `{ base64 }` in JavaScript, at about
 * 70 ms a MiB. A body that already has this form goes to the native module unchanged.
 */
export const base64ChunkTransport: ChunkTransport = {
  createBody: (bytes) => ({ base64: fromByteArray(bytes) }),
};
