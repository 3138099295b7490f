import {
  formatDate,
  formatDuration,
  formatTime,
  formatTimeUntil,
  formatTimeZone,
  toLocalDateTime,
} from './format';

describe('formatDate', () => {
  it('keeps the day of a time just before midnight', () => {
    expect(formatDate('2041-05-03T23:59')).toBe(formatDate('2041-05-03'));
  });

  it('follows the device locale', () => {
    const expected = new Date(2041, 4, 3, 12).toLocaleDateString(undefined, { dateStyle: 'long' });

    expect(formatDate('2041-05-03', 'long')).toBe(expected);
  });
});

describe('formatTime', () => {
  it('keeps a wall-clock time that falls in a daylight-saving gap', () => {
    expect(formatTime('2041-03-31T02:30')).toMatch(/^0?2[:.]30/);
  });
});

describe('toLocalDateTime', () => {
  it('uses the device time zone', () => {
    expect(toLocalDateTime(new Date(2027, 0, 10, 9, 5))).toBe('2027-01-10T09:05');
  });
});

describe('formatTimeUntil', () => {
  it.each([
    ['2027-01-09T09:00', 'today'],
    ['2027-01-10T23:59', 'today'],
    ['2027-01-11T00:01', 'tomorrow'],
    ['2027-02-14T08:00', 'in 35 days'],
    ['2027-06-21T09:00', 'in 5 months'],
    ['2028-01-10T09:00', 'in 1 year'],
    ['2041-05-03T09:00', 'in 14 years'],
    ['2052-01-10T09:00', 'in 25 years'],
  ])('describes %s as "%s" on 10 January 2027', (local, expected) => {
    expect(formatTimeUntil(local, '2027-01-10T22:00')).toBe(expected);
  });
});

describe('formatTimeZone', () => {
  it.each([
    ['Europe/Berlin', 'Berlin time'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires time'],
    ['UTC', 'UTC'],
    ['Etc/GMT-2', 'GMT+2'],
    ['Etc/GMT+5', 'GMT-5'],
  ])('names %s "%s"', (timeZone, expected) => {
    expect(formatTimeZone(timeZone)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [161, '2:41'],
    [900, '15:00'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});
