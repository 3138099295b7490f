import { buildMemorySummary } from '../../../test/memoryFixtures';
import { formatDeliveryTime, formatRecipient, getToday } from './memoryText';

afterEach(() => jest.useRealTimers());

test('today follows the server’s clock and not the device’s', () => {
  jest.useFakeTimers({ now: new Date(2020, 5, 1, 12) });

  expect(getToday(buildMemorySummary(), Date.now())).toBe('2027-01-10');
});

test('today advances by the days that a cached list has spent offline', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 0, 30) });

  expect(getToday(buildMemorySummary(), new Date(2027, 0, 10, 23).getTime())).toBe('2027-01-13');
});

test('a memory from another zone keeps its time and names the zone', () => {
  const memory = buildMemorySummary({ timeZone: 'Pacific/Port_Moresby' });

  expect(formatDeliveryTime(memory)).toMatch(/9:00.*, Port Moresby time$/);
});

test.each([
  [18, 'To Oma Lise, at 18'],
  [84, 'To Oma Lise'],
  [undefined, 'To Oma Lise'],
])('age %s gives "%s"', (age, expected) => {
  expect(formatRecipient(buildMemorySummary({ age }))).toBe(expected);
});
