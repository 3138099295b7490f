export { MediaBadge } from './MediaBadge';
export { PhotoViewer } from './PhotoViewer';
export { RichText } from './RichText';
export { VideoTile } from './VideoTile';
export { VideoViewer } from './VideoViewer';
export { VoicePlayer } from './VoicePlayer';
