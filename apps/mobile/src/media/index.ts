export { encryptBody } from './encryptBody';
export { MAX_VIDEO_BYTES } from './importMp4';
export { importPicked, type ImportOutcome, type ImportRequest } from './importPicked';
export {
  findMissingMedia,
  listPaths,
  localMediaSchema,
  removeMedia,
  toDeclarations,
  type LocalFile,
  type LocalMedia,
} from './localMedia';
export { getImportFailure, type ImportFailure } from './mediaError';
export {
  startRecording,
  type ActiveRecording,
  type RecordingResult,
  type StopReason,
} from './startRecording';
export {
  uploadMedia,
  type ChunkRequest,
  type ChunkSender,
  type UploadProgress,
} from './uploadMedia';
export { createVault, type Vault } from './vault';
