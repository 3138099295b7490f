export const MAX_TITLE_LENGTH = 120;
export const MAX_VOICE_DURATION_SEC = 900;
export const MAX_MEDIA_COUNTS = { photo: 20, video: 10, voice: 50 } as const;
