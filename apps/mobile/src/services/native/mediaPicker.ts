import { CachesDirectoryPath, readdir, unlink } from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { DeviceError } from '../deviceError';
import type { MediaPicker, PickRequest } from '../mediaPicker';
import { requireFreeSpace } from './freeSpace';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export function createNativeMediaPicker(): MediaPicker {
  let cleanup: Promise<unknown> | undefined;
  return {
    async pick(request) {
      // Only before the first pick: later, an earlier pick's files may still await their import.
      cleanup ??= removeAbandonedCopies().catch(() => undefined);
      await cleanup;
      // On a full disk the library reports success, with missing or truncated files.
      await requireFreeSpace();

      const { assets = [], errorCode, errorMessage } = await launchPicker(request);
      if (errorCode) {
        await requireFreeSpace();
        const code = errorCode === 'permission' ? 'permission_denied' : 'unavailable';
        throw new DeviceError(code, errorMessage ?? errorCode);
      }
      return assets.flatMap(({ uri }) => (uri ? [{ uri }] : []));
    },
  };
}

function launchPicker({ kind, source, limit }: PickRequest): Promise<ImagePickerResponse> {
  if (source === 'camera') {
    return launchCamera({ mediaType: kind, saveToPhotos: false });
  }
  return launchImageLibrary({
    mediaType: kind,
    // The library treats 0 as unlimited.
    selectionLimit: Math.max(1, limit),
    // Browsers need H.264. A photo is re-encoded anyway, so a conversion would only cost quality.
    assetRepresentationMode: kind === 'video' ? 'compatible' : 'current',
  });
}

/** Deletes the copies that Android leaves after a killed app or a cancelled video capture. */
async function removeAbandonedCopies(): Promise<void> {
  const names = await readdir(CachesDirectoryPath);
  const copyNames = names.filter((name) => name.startsWith(ANDROID_COPY_PREFIX));
  await Promise.all(copyNames.map((name) => unlink(`${CachesDirectoryPath}/${name}`)));
}
