import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { installFakeApi, OFFLINE } from '../../test/fakeApi';
import { buildCredits, buildMemory, buildMemorySummary } from '../../test/memoryFixtures';
import { renderScreen } from '../../test/render';
import type { MemorySummary, MemoryView } from '../api/types';
import { MemoriesScreen } from './MemoriesScreen';

const ROW_HEIGHT = 120;
const VIEWPORT = { width: 390, height: 700 };

function buildMemories(count: number, overrides: Partial<MemorySummary> = {}) {
  return Array.from({ length: count }, (_unused, index) =>
    buildMemorySummary({ id: `memory-${index}`, title: `Letter ${index}`, ...overrides }),
  );
}

function serveLists(lists: Partial<Record<MemoryView, MemorySummary[]>>, pageSize = 30) {
  const { scheduled = [], delivered = [], failed = [], kept = [] } = lists;
  return installFakeApi({
    'GET /credits': buildCredits(),
    'GET /loved-ones': { items: [] },
    'GET /memory-counts': {
      scheduled: scheduled.length,
      delivered: delivered.length,
      failed: failed.length,
      kept: kept.length,
    },
    'GET /memories': ({ query }) => {
      const items = lists[query.view as MemoryView] ?? [];
      const start = Number(query.cursor ?? 0);
      const end = start + pageSize;
      return { items: items.slice(start, end), nextCursor: items[end] && String(end) };
    },
  });
}

function getList() {
  return screen.UNSAFE_getByType(FlatList);
}

/** Reports the layout that a device would, and scrolls to the row at `rowIndex`. */
async function scrollToRow(rowIndex: number, rowCount: number) {
  const scrollView = getList().findByType('RCTScrollView' as never);
  const contentSize = { width: VIEWPORT.width, height: rowCount * ROW_HEIGHT };
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  screen.getAllByRole('button', { name: /^Letter/ }).forEach((row, index) => {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
  });
  for (let batch = 0; batch < 10; batch += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

beforeEach(() => jest.useFakeTimers());

test('a list of 2,000 memories mounts only the rows near the viewport', async () => {
  serveLists({ scheduled: buildMemories(2_000) }, 2_000);
  await renderScreen(MemoriesScreen);
  await screen.findByText('Letter 0');

  await scrollToRow(1_000, 2_000);

  expect(screen.getByText('Letter 1000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Letter/).length).toBeLessThan(70);
});

test('reaching the end of the list loads the next page', async () => {
  serveLists({ scheduled: buildMemories(4) }, 2);
  await renderScreen(MemoriesScreen);
  await screen.findByText('Letter 1');

  fireEvent(getList(), 'endReached');

  expect(await screen.findByText('Letter 3')).toBeOnTheScreen();
});

test('a failed pull to refresh keeps the rows and says why', async () => {
  const api = serveLists({ scheduled: buildMemories(1) });
  await renderScreen(MemoriesScreen);
  await screen.findByText('Letter 0');
  api.routes['GET /memories'] = OFFLINE;

  await act(async () => getList().props.refreshControl.props.onRefresh());

  expect(await screen.findByText("You're offline — try again.")).toBeOnTheScreen();
  expect(screen.getByText('Letter 0')).toBeOnTheScreen();
});

test('a list that never loaded shows an error and not the empty state', async () => {
  serveLists({}).routes['GET /memories'] = OFFLINE;

  await renderScreen(MemoriesScreen);

  expect(await screen.findByText("You're offline — try again.")).toBeOnTheScreen();
  expect(screen.queryByText(/No memories yet/)).toBeNull();
});

test('the banner of several failed memories leads to their list', async () => {
  serveLists({ failed: buildMemories(2, { status: 'failed' }) });
  await renderScreen(MemoriesScreen);

  fireEvent.press(await screen.findByRole('button', { name: /^2 memories didn’t arrive/ }));

  expect(await screen.findAllByRole('button', { name: /Not delivered/ })).toHaveLength(2);
});

test('an occasion on the empty Home opens the Composer with it', async () => {
  serveLists({});
  const { getCurrentRoute } = await renderScreen(MemoriesScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'For a birthday' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Composer',
    params: { occasion: 'next_birthday' },
  });
});

test('a kept memory stays when its deletion fails', async () => {
  const api = serveLists({ kept: buildMemories(1, { status: 'cancelled' }) });
  api.routes['GET /memories/memory-0'] = buildMemory({ status: 'cancelled' });
  api.routes['DELETE /memories/memory-0'] = OFFLINE;
  await renderScreen(MemoriesScreen, { params: { view: 'drafts' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete draft “Letter 0”' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete draft' }));

  expect(await screen.findByText("You're offline — try again.")).toBeOnTheScreen();
  expect(screen.getByText('Letter 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('deleting a stale draft row does not cancel a memory that was scheduled again', async () => {
  const api = serveLists({ kept: buildMemories(1, { status: 'cancelled' }) });
  api.routes['GET /memories/memory-0'] = buildMemory({ status: 'scheduled' });
  await renderScreen(MemoriesScreen, { params: { view: 'drafts' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete draft “Letter 0”' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete draft' }));

  await waitFor(() => expect(screen.queryByText('Delete this draft?')).toBeNull());
  expect(api.getRequests('DELETE /memories/memory-0')).toEqual([]);
});
