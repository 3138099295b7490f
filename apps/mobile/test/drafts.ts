import type { LovedOne, Memory } from '../src/api/types';
import { createBody } from '../src/features/drafts/body';
import { createDraft, type Draft } from '../src/features/drafts/draft';
import { importPicked, type LocalMedia } from '../src/media';
import type { PickedFile } from '../src/services';
import { buildJpegWithLocation } from './media/jpeg';
import { buildMemory } from './memoryFixtures';
import type { MemoryServices } from './services';

export const RECIPIENT: LovedOne = {
  id: 'loved-one',
  name: 'Mia',
  email: 'mia@example.com',
  noDirectContact: false,
  trustedContacts: [],
  scheduledCount: 0,
  heldCount: 0,
  needsDetailsCheck: false,
};

export const SCHEDULE = { localDateTime: '2028-01-10T09:00', timeZone: 'Europe/Berlin' };

/** A draft that is ready to submit. */
export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    ...createDraft(RECIPIENT.id),
    memoryId: 'memory',
    title: 'Boots in bed',
    body: createBody('Dear Mia'),
    schedule: SCHEDULE,
    ...overrides,
  };
}

/** The memory that `buildDraft()` becomes. */
export function buildScheduledMemory(overrides: Partial<Memory> = {}): Memory {
  return buildMemory({
    ...SCHEDULE,
    id: 'memory',
    title: 'Boots in bed',
    body: { ...createBody('Dear Mia') },
    lovedOneId: RECIPIENT.id,
    lovedOneName: RECIPIENT.name,
    ...overrides,
  });
}

export function createPickedPhotos({ files }: MemoryServices, count: number): PickedFile[] {
  return Array.from({ length: count }, () => ({
    uri: files.addTemporary(buildJpegWithLocation()),
  }));
}

export async function importPhotos(
  services: MemoryServices,
  directory: string,
  count = 1,
): Promise<LocalMedia[]> {
  const photos: LocalMedia[] = [];
  await importPicked(services, {
    kind: 'photo',
    files: createPickedPhotos(services, count),
    directory,
    limit: count,
    onImported: (media) => void photos.push(media),
  });
  return photos;
}
