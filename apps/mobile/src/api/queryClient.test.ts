import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { buildCredits, buildMemory, buildMemorySummary } from '../../test/memoryFixtures';
import { createMemoryServices } from '../../test/services';
import type { Services } from '../services';
import { createPersister, createPersistOptions, createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const LIST_KEY = queryKeys.memoryList('scheduled');
let services: Services;
let client: QueryClient;

function buildList(pageCount: number) {
  const pageParams = Array.from({ length: pageCount }, (_unused, index) => `cursor-${index}`);
  return { pageParams, pages: pageParams.map(() => ({ items: [buildMemorySummary()] })) };
}

/** Saves `client` for user-1, and returns a new client restored for `userId`. */
async function restartAs(userId: string) {
  const persister = createPersister(services);
  const queryClient = createQueryClient();
  await persistQueryClientSave({
    ...createPersistOptions(persister, 'user-1'),
    queryClient: client,
  });
  await persistQueryClientRestore({ ...createPersistOptions(persister, userId), queryClient });
  return queryClient;
}

beforeEach(() => {
  services = createMemoryServices();
  client = createQueryClient();
});

afterEach(() => client.clear());

test('the first 3 pages of a list survive a restart', async () => {
  client.setQueryData(LIST_KEY, buildList(5));

  const restored = await restartAs('user-1');

  expect(restored.getQueryData(LIST_KEY)).toEqual(buildList(3));
});

test('data whose last refetch failed survives a restart', async () => {
  client.setQueryData(queryKeys.credits, buildCredits());
  const queryFn = () => Promise.reject(new Error('refetch failed'));
  await client.prefetchQuery({ queryKey: queryKeys.credits, queryFn, staleTime: 0 });

  const restored = await restartAs('user-1');

  expect(restored.getQueryState(queryKeys.credits)).toMatchObject({
    status: 'success',
    data: buildCredits(),
  });
});

test('another account’s cache is not restored', async () => {
  client.setQueryData(LIST_KEY, buildList(1));

  const restored = await restartAs('user-2');

  expect(restored.getQueryData(LIST_KEY)).toBeUndefined();
});

test('no body, signed address or link is written to disk', async () => {
  client.setQueryData(queryKeys.memory('memory-1'), buildMemory());
  client.setQueryData(queryKeys.recipientLink('memory-1'), { url: 'http://api.test/m/token' });

  const restored = await restartAs('user-1');

  expect(restored.getQueryCache().getAll()).toEqual([]);
});

test('a title on disk is not readable', async () => {
  client.setQueryData(LIST_KEY, buildList(1));

  await restartAs('user-1');

  const stored = (await services.storage.getItem('queryCache')) ?? '';
  expect(stored).not.toBe('');
  expect(stored + Buffer.from(stored, 'base64').toString()).not.toContain(
    buildMemorySummary().title,
  );
});

test('a cache that was encrypted under another device key is removed', async () => {
  await restartAs('user-1');
  const persister = createPersister({ ...createMemoryServices(), storage: services.storage });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  const restoration = persistQueryClientRestore({ persister, queryClient: client });

  await expect(restoration).rejects.toBeDefined();
  expect(await services.storage.getItem('queryCache')).toBeNull();
});
