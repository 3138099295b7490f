import { createChunkSender } from '../../api/chunkSender';
import { ApiError, isApiError } from '../../api/errors';
import { getMemory } from '../../api/memories';
import { confirmMemory, createMemory, stageMedia, updateMemory } from '../../api/memoryMutations';
import type { Memory, Upload } from '../../api/types';
import {
  encryptBody,
  findMissingMedia,
  toDeclarations,
  uploadMedia,
  type LocalMedia,
  type UploadProgress,
} from '../../media';
import type { Services } from '../../services';
import { normalizeLine } from '../../validation/text';
import { createEditDraft, isEditDraft, isLocalMedia, type Draft } from '../drafts/draft';

export class MissingMediaError extends Error {
  override readonly name = 'MissingMediaError';

  constructor(readonly mediaIds: string[]) {
    super(`media files are missing on the device: ${mediaIds.join(', ')}`);
  }
}

export interface SubmitContext {
  services: Services;
  signal: AbortSignal;
  onProgress(progress: UploadProgress): void;
  /** Called before the requests that change the memory. `signal` has no effect from then on. */
  onCommit(): void;
}

function requireField<Field extends 'lovedOneId' | 'schedule'>(
  draft: Draft,
  field: Field,
): NonNullable<Draft[Field]> {
  const value = draft[field];
  if (value === undefined) {
    throw new Error(`draft ${draft.id} has no ${field}`);
  }
  return value;
}

async function assertFilesExist({ services }: SubmitContext, media: LocalMedia[]): Promise<void> {
  const missingMedia = await findMissingMedia(services.files, media);
  if (missingMedia.length > 0) {
    throw new MissingMediaError(missingMedia.map(({ id }) => id));
  }
}

async function uploadFiles(
  { services, signal, onProgress }: SubmitContext,
  memoryId: string,
  media: LocalMedia[],
  uploads: Upload[],
): Promise<void> {
  const sendChunk = createChunkSender(memoryId);
  await uploadMedia(services, { media, uploads, sendChunk, signal, onProgress });
}

function beginCommit({ signal, onCommit }: SubmitContext): void {
  if (signal.aborted) {
    throw new Error('the submission was aborted before its commit');
  }
  onCommit();
}

/** Serializes what a sender can edit, for comparison. Only the order within a media type counts. */
function serializeContent({ lovedOneId, title, body, media }: Draft): string {
  const mediaIds = [...media].sort((a, b) => a.type.localeCompare(b.type)).map(({ id }) => id);
  return JSON.stringify([lovedOneId, normalizeLine(title), body, mediaIds]);
}

/** Uploads the files that `memory` lacks and replaces its content in one request. */
async function replaceContent(
  context: SubmitContext,
  draft: Draft,
  memory: Memory,
): Promise<Memory> {
  const storedIds = new Set(memory.media.map(({ id }) => id));
  // A remote file that is no longer stored was removed by an edit on another device.
  const media = draft.media.filter((item) => isLocalMedia(item) || storedIds.has(item.id));
  const addedMedia = media.filter(isLocalMedia).filter(({ id }) => !storedIds.has(id));

  if (addedMedia.length > 0) {
    await assertFilesExist(context, addedMedia);
    const input = { memoryId: memory.id, media: toDeclarations(addedMedia) };
    const { uploads } = await stageMedia(input, context.signal);
    await uploadFiles(context, memory.id, addedMedia, uploads);
  }

  const content = {
    lovedOneId: requireField(draft, 'lovedOneId'),
    title: normalizeLine(draft.title),
    body: await encryptBody(context.services.cipher, draft.body),
    mediaIds: media.map(({ id }) => id),
  };
  beginCommit(context);
  return updateMemory({ memoryId: memory.id, content, revision: memory.revision });
}

/** Brings a confirmed memory in line with `draft`. Each step is skipped when it is already done. */
async function applyToConfirmedMemory(context: SubmitContext, draft: Draft): Promise<Memory> {
  const { memoryId, schedule } = draft;
  let memory = await getMemory(memoryId, context.signal).catch((error: unknown) => {
    // A memory that was cancelled without keeping its content no longer exists.
    throw isApiError(error, 'not_found') ? new ApiError('memory_cancelled') : error;
  });
  if (memory.status === 'cancelled' && draft.serverState !== 'kept') {
    throw new ApiError('memory_cancelled');
  }

  if (serializeContent(draft) !== serializeContent(createEditDraft(memory))) {
    memory = await replaceContent(context, draft, memory);
  }

  beginCommit(context);
  if (memory.status === 'cancelled') {
    const { revision } = memory;
    return confirmMemory({ memoryId, ...requireField(draft, 'schedule'), reopen: true, revision });
  }
  if (
    schedule &&
    memory.status === 'scheduled' &&
    schedule.localDateTime !== memory.localDateTime
  ) {
    return updateMemory({ memoryId, ...schedule });
  }
  return memory;
}

/**
 * Uploads `draft` and schedules it, or saves it as an edit. It is safe to repeat after any
 * failure: the upload resumes from the server's offsets, and a credit is consumed once.
 */
export async function submitDraft(context: SubmitContext, draft: Draft): Promise<Memory> {
  if (isEditDraft(draft)) {
    return applyToConfirmedMemory(context, draft);
  }

  const media = draft.media.filter(isLocalMedia);
  await assertFilesExist(context, media);
  const { status, uploads, revision } = await createMemory(
    {
      id: draft.memoryId,
      lovedOneId: requireField(draft, 'lovedOneId'),
      title: normalizeLine(draft.title),
      body: await encryptBody(context.services.cipher, draft.body),
      media: toDeclarations(media),
    },
    context.signal,
  );
  // An earlier confirm succeeded but its response was lost, and the draft may have changed since.
  if (status !== 'draft') {
    return applyToConfirmedMemory(context, draft);
  }

  await uploadFiles(context, draft.memoryId, media, uploads);
  beginCommit(context);
  return confirmMemory({ memoryId: draft.memoryId, ...requireField(draft, 'schedule'), revision });
}
