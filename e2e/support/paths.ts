import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_SERVER_BINARY = path.join(ROOT_DIRECTORY, 'build/dev-server');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** Returns the path of a generated demo file, such as `photo-1.jpg`, `voice.m4a` or `video.mp4`. */
export function getDemoMediaPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'server/dev/demo/media', name);
}
