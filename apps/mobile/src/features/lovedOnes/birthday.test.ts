import { birthdayFormSchema, getAgeOn, normalizeImportedBirthday } from './birthday';

describe('getAgeOn', () => {
  it.each([
    ['2041-05-02T23:59', 17],
    ['2041-05-03T00:00', 18],
    ['2023-05-03', 0],
    ['2023-05-02', undefined],
  ])('on %s is %s for a birth on 3 May 2023', (localDate, expected) => {
    expect(getAgeOn({ year: 2023, month: 5, day: 3 }, localDate)).toBe(expected);
  });

  it.each([
    ['2029-02-28', 9],
    ['2028-02-28', 7],
  ])('on %s is %d for a birth on 29 February 2020', (localDate, expected) => {
    expect(getAgeOn({ year: 2020, month: 2, day: 29 }, localDate)).toBe(expected);
  });

  it('is undefined without a birth year', () => {
    expect(getAgeOn({ month: 12, day: 24 }, '2041-05-03')).toBeUndefined();
  });
});

describe('normalizeImportedBirthday', () => {
  it.each([undefined, 1604, 9999])('keeps only the month and day when the year is %s', (year) => {
    expect(normalizeImportedBirthday({ month: 12, day: 24, year })).toStrictEqual({
      month: 12,
      day: 24,
    });
  });

  it('drops an impossible date', () => {
    expect(normalizeImportedBirthday({ month: 4, day: 31 })).toBeUndefined();
  });
});

describe('birthdayFormSchema', () => {
  it.each([
    [
      { day: ' 03.', month: 5, year: '２０２３' },
      { day: 3, month: 5, year: 2023 },
    ],
    [
      { day: '29', month: 2, year: '' },
      { day: 29, month: 2 },
    ],
  ])('reads %j', (values, expected) => {
    expect(birthdayFormSchema.parse(values)).toStrictEqual(expected);
  });

  it.each([
    [{ day: '29', month: 2, year: '2023' }, 'day'],
    [{ day: '0', month: 2, year: '' }, 'day'],
    [{ day: '3', month: 0, year: '' }, 'month'],
    [{ day: '3', month: 5, year: '23' }, 'year'],
    [{ day: '3', month: 5, year: '1899' }, 'year'],
  ])('refuses %j at field %s', (values, expectedField) => {
    expect(birthdayFormSchema.safeParse(values).error?.issues[0]?.path).toEqual([expectedField]);
  });
});
