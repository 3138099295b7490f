import ImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageEncoder } from '../imageEncoder';
import { detectFullStorage } from './freeSpace';

/** Any other rotation makes iOS ignore the EXIF orientation. */
const ROTATION = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
/** The metadata includes the GPS tags. */
const KEEP_METADATA = false;

export const nativeImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxSize, quality }) {
    const image = await detectFullStorage(
      ImageResizer.createResizedImage(
        uri,
        maxSize,
        maxSize,
        'JPEG',
        quality,
        ROTATION,
        DEFAULT_OUTPUT_DIRECTORY,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      ),
    );
    return image.uri;
  },
};
