import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hint, IconButton, SectionLabel, showToast } from '../../components';
import { formatDuration } from '../../i18n/format';
import { removeMedia } from '../../media';
import { useServices } from '../../services';
import { isLocalMedia, omitMedia, sumVoiceDurationSec, type DraftMedia } from '../drafts/draft';
import { useDraftStore } from '../drafts/useDraftStore';
import { VoicePlayer } from '../playback';
import { insertAt, moveMedia } from './draftMedia';
import { MAX_MEDIA_COUNTS, MAX_VOICE_DURATION_SEC } from './limits';
import { MissingMediaNotice } from './MissingMediaNotice';
import { PhotoGrid } from './PhotoGrid';
import { AddTile, gridStyles, ImportingTile } from './tiles';
import type { MediaCapture } from './useMediaCapture';
import type { ImportProgress } from './useMediaImport';
import { useMediaSources } from './useMediaSources';
import { VideoGrid } from './VideoGrid';

function ImportHint({ importedCount, totalCount }: ImportProgress): ReactElement {
  const { t } = useTranslation('composer');
  if (totalCount === undefined) {
    return <Hint icon="hourglass-outline" message={t('media.picking')} />;
  }
  const position = Math.min(importedCount + 1, totalCount);
  return (
    <Hint icon="shield-outline" message={t('media.importing', { position, total: totalCount })} />
  );
}

interface GridSectionProps {
  kind: 'photo' | 'video';
  count: number;
  importProgress: ImportProgress | undefined;
  onAdd(): void;
  renderGrid(lastTile: ReactNode): ReactElement;
}

/** The heading and the location note around the photos or the videos. It is hidden when empty. */
function GridSection(props: GridSectionProps): ReactElement | null {
  const { kind, count, onAdd, renderGrid } = props;
  const { t } = useTranslation('composer');
  const progress = props.importProgress?.kind === kind ? props.importProgress : undefined;
  const max = MAX_MEDIA_COUNTS[kind];
  if (count === 0 && !progress) {
    return null;
  }

  const addTile = count < max && <AddTile label={t(`${kind}.addMore`)} onPress={onAdd} />;
  return (
    <View style={gridStyles.section}>
      <SectionLabel title={t(`${kind}.section`)} trailing={t('count', { count, max })} />
      {renderGrid(progress ? <ImportingTile /> : addTile)}
      <View style={gridStyles.hints}>
        {progress ? (
          <ImportHint {...progress} />
        ) : (
          <Hint
            icon="shield-checkmark-outline"
            color="success"
            message={t('media.locationRemoved')}
          />
        )}
        {kind === 'photo' && count > 1 && <Hint icon="move" message={t('photo.reorderHint')} />}
      </View>
    </View>
  );
}

interface MediaSectionsProps {
  draftId: string;
  capture: Pick<MediaCapture, 'importProgress' | 'addPhotos' | 'addVideo'>;
}

/** The draft's photos, recordings and videos. It subscribes to no text field. */
export function MediaSections({ draftId, capture }: MediaSectionsProps): ReactElement {
  const { t } = useTranslation(['composer', 'common']);
  const { files } = useServices();
  const store = useDraftStore();
  const sources = useMediaSources(draftId);
  const photos = sources.filter(({ media }) => media.type === 'photo');
  const recordings = sources.filter(({ media }) => media.type === 'voice');
  const videos = sources.filter(({ media }) => media.type === 'video');

  function updateMedia(change: (media: DraftMedia[]) => DraftMedia[]): void {
    store.update(draftId, ({ media }) => ({ media: change(media) }));
  }

  function removeWithUndo(item: DraftMedia): void {
    const index = sources.findIndex(({ media }) => media.id === item.id);
    store.update(draftId, (draft) => omitMedia(draft, [item.id]));
    showToast({
      message: t(`${item.type}.removed`),
      action: {
        label: t('common:undo'),
        onPress: () => updateMedia((media) => insertAt(media, index, item)),
      },
      // A file that cannot be deleted now is deleted with the draft's directory.
      onExpire: () => isLocalMedia(item) && removeMedia(files, item).catch(() => undefined),
    });
  }

  return (
    <>
      <MissingMediaNotice draftId={draftId} sources={sources} />
      <GridSection
        kind="photo"
        count={photos.length}
        importProgress={capture.importProgress}
        onAdd={capture.addPhotos}
        renderGrid={(lastTile) => (
          <PhotoGrid
            photos={photos}
            onMove={(moved, target) => updateMedia((media) => moveMedia(media, moved, target))}
            onRemove={removeWithUndo}
          >
            {lastTile}
          </PhotoGrid>
        )}
      />
      {recordings.length > 0 && (
        <View style={gridStyles.section}>
          <SectionLabel
            title={t('voice.section')}
            trailing={t('voice.total', {
              duration: formatDuration(sumVoiceDurationSec(recordings.map(({ media }) => media))),
              max: formatDuration(MAX_VOICE_DURATION_SEC),
            })}
          />
          {recordings.map(({ media, uri }, index) => (
            <VoicePlayer
              key={media.id}
              uri={uri}
              durationSec={media.durationSec ?? 0}
              waveform={media.waveform}
              label={t('voice.name', { position: index + 1 })}
              trailing={
                <IconButton
                  icon="close"
                  label={t('voice.remove', { position: index + 1 })}
                  onPress={() => removeWithUndo(media)}
                />
              }
            />
          ))}
        </View>
      )}
      <GridSection
        kind="video"
        count={videos.length}
        importProgress={capture.importProgress}
        onAdd={capture.addVideo}
        renderGrid={(lastTile) => (
          <VideoGrid videos={videos} onRemove={removeWithUndo}>
            {lastTile}
          </VideoGrid>
        )}
      />
    </>
  );
}
