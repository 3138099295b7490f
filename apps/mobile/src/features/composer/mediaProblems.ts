import type { IconName } from '../../components';
import { i18n } from '../../i18n';
import { getImportFailure, type ImportOutcome } from '../../media';
import { MAX_MEDIA_COUNTS } from './limits';

const t = i18n.getFixedT(null, 'composer');

export interface MediaProblem {
  icon: IconName;
  title: string;
  message: string;
}

function describeFullStorage(): MediaProblem {
  return {
    icon: 'file-tray-full-outline',
    title: t('failure.storageTitle'),
    message: t('failure.storage_full'),
  };
}

/** Returns why picked files were left out, or undefined if all were added. */
export function describeImportOutcome(
  kind: 'photo' | 'video',
  { failures, overLimitCount }: ImportOutcome,
): MediaProblem | undefined {
  if (failures.includes('storage_full')) {
    return describeFullStorage();
  }
  const reasons: string[] = [...new Set(failures)].map((failure) => t(`failure.${failure}`));
  if (overLimitCount > 0) {
    reasons.push(t(`${kind}.overLimit`, { count: overLimitCount, max: MAX_MEDIA_COUNTS[kind] }));
  }
  if (reasons.length === 0) {
    return undefined;
  }
  return {
    icon: kind === 'photo' ? 'images-outline' : 'videocam-outline',
    title: t(`${kind}.refused`, { count: failures.length + overLimitCount }),
    message: reasons.join('\n\n'),
  };
}

/** Describes a rejection of the picker or the recorder. */
export function describeDeviceFailure(source: 'picker' | 'recorder', error: unknown): MediaProblem {
  if (getImportFailure(error) === 'storage_full') {
    return describeFullStorage();
  }
  return source === 'recorder'
    ? { icon: 'mic-off-outline', title: t('voice.failedTitle'), message: t('voice.failedMessage') }
    : {
        icon: 'alert-circle-outline',
        title: t('failure.unavailableTitle'),
        message: t('failure.unavailableMessage'),
      };
}
