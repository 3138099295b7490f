import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { omitMedia } from '../drafts/draft';
import { useDraftStore } from '../drafts/useDraftStore';
import type { MediaSource } from './useMediaSources';

interface MissingMediaNoticeProps {
  draftId: string;
  sources: MediaSource[];
}

/** Reports the items whose files are no longer on the device, and offers to remove them. */
export function MissingMediaNotice({
  draftId,
  sources,
}: MissingMediaNoticeProps): ReactElement | null {
  const { t } = useTranslation('drafts');
  const store = useDraftStore();
  const missingIds = sources.filter(({ isMissing }) => isMissing).map(({ media }) => media.id);
  const count = missingIds.length;
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t('missingMedia.message', { count })}
      action={{
        label: t('missingMedia.remove', { count }),
        onPress: () => store.update(draftId, (draft) => omitMedia(draft, missingIds)),
      }}
    />
  );
}
