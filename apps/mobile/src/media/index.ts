export { encryptBody } from './encryptBody';
export { importPicked, type ImportOutcome } from './importPicked';
export {
  findMissingMedia,
  localMediaSchema,
  removeMedia,
  toDeclarations,
  type LocalMedia,
} from './localMedia';
export { getImportFailure } from './mediaError';
export { startRecording, type ActiveRecording } from './startRecording';
export {
  uploadMedia,
  type ChunkRequest,
  type ChunkSender,
  type UploadProgress,
} from './uploadMedia';
export { createVault } from './vault';
