import { searchTimeZones } from './timeZones';

test.each([
  [' São  Paulo ', 'America/Sao_Paulo'],
  ['new york', 'America/New_York'],
  ['Europe/Berlin', 'Europe/Berlin'],
  ['\u200bOslo\u00a0', 'Europe/Oslo'],
  ['JAPAN', 'Asia/Tokyo'],
])('"%s" finds %s', (query, expected) => {
  expect(searchTimeZones(query, [])).toEqual([expected]);
});

test('pinned zones come first, once, even if the list lacks them', () => {
  const actual = searchTimeZones('', ['UTC', 'Europe/Berlin', 'Europe/Berlin']);

  expect(actual.slice(0, 3)).toEqual(['UTC', 'Europe/Berlin', 'Africa/Abidjan']);
});
