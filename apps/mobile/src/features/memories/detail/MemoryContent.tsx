import type { ReactElement } from 'react';

import type { MediaItem, Memory } from '../../../api/types';
import { getToday } from '../memoryText';
import { DeliveryLog } from './DeliveryLog';
import { DeliveryPlan } from './DeliveryPlan';
import { ForwardPrompt } from './ForwardPrompt';
import { MemoryHeading } from './MemoryHeading';
import { MemoryWords } from './MemoryWords';
import { PhotoCollage } from './PhotoCollage';
import { VideoSection, VoiceSection } from './Recordings';
import { Replies } from './Replies';
import { ResendCard } from './ResendCard';
import { StatusNotice } from './StatusNotice';

export function MemoryContent(props: { memory: Memory; fetchedAtMs: number }): ReactElement {
  const { memory, fetchedAtMs } = props;
  const filterMedia = (type: MediaItem['type']): MediaItem[] =>
    memory.media.filter((item) => item.type === type);
  const photos = filterMedia('photo');
  const recordings = filterMedia('voice');
  const videos = filterMedia('video');
  const isDelivered = memory.status === 'delivered';

  return (
    <>
      <StatusNotice memory={memory} />
      {photos.length > 0 && <PhotoCollage photos={photos} />}
      <MemoryHeading memory={memory} />
      {memory.canForward && <ForwardPrompt memory={memory} />}
      <MemoryWords body={memory.body} />
      {(isDelivered || memory.replies.length > 0) && <Replies replies={memory.replies} />}
      {recordings.length > 0 && <VoiceSection recordings={recordings} />}
      {videos.length > 0 && <VideoSection videos={videos} />}
      {memory.status === 'scheduled' && (
        <DeliveryPlan memory={memory} today={getToday(memory, fetchedAtMs)} />
      )}
      {memory.deliveries.length > 0 && <DeliveryLog deliveries={memory.deliveries} />}
      {isDelivered && memory.canResend && <ResendCard memory={memory} />}
    </>
  );
}
