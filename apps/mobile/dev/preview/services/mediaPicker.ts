import type { MediaPicker, PickedFile, PickRequest } from '../../../src/services';
import { drawJpeg } from './imageEncoder';
import { createTemporaryFile } from './temporaryFiles';

const FRAME_OPTIONS = { maxSize: 1280, quality: 90 };

export const fileInputPicker: MediaPicker = {
  async pick(request) {
    const pickedFiles: PickedFile[] = [];
    for (const file of await chooseFiles(request)) {
      const uri = createTemporaryFile(file);
      const thumbnailUri = request.kind === 'video' ? await captureFrame(uri) : undefined;
      pickedFiles.push({ uri, thumbnailUri });
    }
    return pickedFiles;
  },
};

function chooseFiles({ kind, source }: PickRequest): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = kind === 'photo' ? 'image/*' : 'video/mp4,video/quicktime';
  input.multiple = source === 'library';
  if (source === 'camera') {
    input.capture = 'environment';
  }
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** Returns an early frame, or undefined for a video that the browser cannot decode. */
async function captureFrame(uri: string): Promise<string | undefined> {
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => {
        video.currentTime = 0.1;
      };
      video.onseeked = resolve;
      video.onerror = reject;
      video.src = uri;
    });
    return await drawJpeg(video, FRAME_OPTIONS);
  } catch {
    return undefined;
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
