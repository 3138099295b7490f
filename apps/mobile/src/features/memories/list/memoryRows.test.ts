import { buildMemorySummary } from '../../../../test/memoryFixtures';
import type { MemorySummary } from '../../../api/types';
import { buildMemoryRows, type ConfirmedView, type MemorySection } from './memoryRows';

function buildSection(view: ConfirmedView, dates: string[], hasNextPage = false): MemorySection {
  const data: MemorySummary[] = dates.map((date) =>
    buildMemorySummary({ id: date, title: date, localDateTime: `${date}T09:00` }),
  );
  return { view, query: { data, hasNextPage, dataUpdatedAt: Date.now() } };
}

function describeRows(...sections: MemorySection[]) {
  return buildMemoryRows(sections).map((row) =>
    row.type === 'heading' ? row.title : `${row.type} ${row.memory.title}`,
  );
}

test('scheduled memories have a hero and then a heading for each year', () => {
  const dates = ['2027-07-10', '2027-12-24', '2028-01-10', '2041-05-03', '2041-06-01'];

  expect(describeRows(buildSection('scheduled', dates))).toEqual([
    'hero 2027-07-10',
    'Later in 2027',
    'memory 2027-12-24',
    '2028 · next year',
    'memory 2028-01-10',
    '2041 · in 14 years',
    'memory 2041-05-03',
    'memory 2041-06-01',
  ]);
});

test('years that alternate across time zones get one heading each', () => {
  const dates = ['2028-01-01', '2027-12-31', '2028-01-02'];

  const headings = describeRows(buildSection('delivered', dates)).filter((text) =>
    text.startsWith('Delivered'),
  );

  expect(headings).toEqual(['Delivered in 2028', 'Delivered in 2027']);
});

test('a section waits until the one before it is fully loaded', () => {
  const failed = buildSection('failed', ['2027-01-05'], true);

  expect(describeRows(failed, buildSection('delivered', ['2027-01-08']))).toEqual([
    'Needs your help',
    'memory 2027-01-05',
  ]);
});
