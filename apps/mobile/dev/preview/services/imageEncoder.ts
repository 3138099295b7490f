import type { ImageEncoder, JpegOptions } from '../../../src/services';
import { createTemporaryFile, getTemporaryFile } from './temporaryFiles';

/** JPEG has no alpha channel, and a canvas would turn transparent pixels black. */
const BACKGROUND_COLOR = 'white';

/** Draws `source` into a temporary JPEG file and returns its URI. */
export async function drawJpeg(
  source: ImageBitmapSource,
  { maxSize, quality }: JpegOptions,
): Promise<string> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSize / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`cannot create a canvas of ${width}x${height} pixels`);
  }
  context.fillStyle = BACKGROUND_COLOR;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return createTemporaryFile(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }),
  );
}

export const canvasImageEncoder: ImageEncoder = {
  encodeJpeg: async (uri, options) => drawJpeg(getTemporaryFile(uri), options),
};
