import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { importPicked, type ImportOutcome } from '../../media';
import { useServices, type PickedFile, type PickRequest } from '../../services';
import { filterMedia } from '../drafts/draft';
import { useDraftStore } from '../drafts/useDraftStore';
import { appendMedia } from './draftMedia';
import { MAX_MEDIA_COUNTS } from './limits';
import { describeImportOutcome, type MediaProblem } from './mediaProblems';

export interface ImportProgress {
  kind: PickRequest['kind'];
  importedCount: number;
  /** Undefined until the picker has returned its files. */
  totalCount: number | undefined;
}

interface MediaImport {
  /** Undefined while no import runs. */
  progress: ImportProgress | undefined;
  /** Returns false, with a message to the user, when no further item can be added now. */
  checkCapacity(kind: PickRequest['kind']): boolean;
  /** Resolves with the reason that files were left out. Rejects when the picker fails. */
  pickAndImport(request: Omit<PickRequest, 'limit'>): Promise<MediaProblem | undefined>;
}

export function useMediaImport(draftId: string): MediaImport {
  const { t } = useTranslation('composer');
  const services = useServices();
  const store = useDraftStore();
  const [progress, setProgress] = useState<ImportProgress>();
  const isBusy = useRef(false);

  function getFreeCount(kind: PickRequest['kind']): number {
    return MAX_MEDIA_COUNTS[kind] - filterMedia(store.getDraft(draftId)?.media ?? [], kind).length;
  }

  function checkCapacity(kind: PickRequest['kind']): boolean {
    if (isBusy.current) {
      showToast({ message: t('media.stillImporting') });
      return false;
    }
    if (getFreeCount(kind) <= 0) {
      showToast({ message: t(`${kind}.limit`, { max: MAX_MEDIA_COUNTS[kind] }) });
      return false;
    }
    return true;
  }

  function importFiles(kind: PickRequest['kind'], files: PickedFile[]): Promise<ImportOutcome> {
    const limit = getFreeCount(kind);
    const totalCount = Math.min(files.length, limit);
    let importedCount = 0;
    setProgress({ kind, importedCount, totalCount });
    return importPicked(services, {
      kind,
      files,
      limit,
      directory: store.getDirectory(draftId),
      onImported: (media) => {
        importedCount += 1;
        setProgress({ kind, importedCount, totalCount });
        return appendMedia(store, draftId, media);
      },
    });
  }

  const pickAndImport: MediaImport['pickAndImport'] = async ({ kind, source }) => {
    if (isBusy.current) {
      return undefined;
    }
    // After it closes, the picker copies or converts its files, which can take minutes for a video.
    isBusy.current = true;
    setProgress({ kind, importedCount: 0, totalCount: undefined });
    try {
      const files = await services.mediaPicker.pick({ kind, source, limit: getFreeCount(kind) });
      return describeImportOutcome(kind, await importFiles(kind, files));
    } finally {
      isBusy.current = false;
      setProgress(undefined);
    }
  };

  return { progress, checkCapacity, pickAndImport };
}
