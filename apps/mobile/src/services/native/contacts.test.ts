import { nativeContacts } from './contacts';

const mockGetAll = jest.fn();

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: () => mockGetAll() }));

async function convert(fields: object) {
  mockGetAll.mockResolvedValue([
    { recordID: '7', emailAddresses: [], phoneNumbers: [], ...fields },
  ]);
  return (await nativeContacts.getAll())[0];
}

test.each([
  [
    'iOS, which has no display name',
    { givenName: 'Zoë', middleName: '', familyName: 'Bakker' },
    'Zoë Bakker',
  ],
  [
    'Android',
    { displayName: 'Dr. Zoë Bakker', givenName: 'Zoë', familyName: null },
    'Dr. Zoë Bakker',
  ],
  ['a company', { givenName: '', company: 'Bakery' }, 'Bakery'],
  ['a bare number', { displayName: null, company: null }, ''],
])('reads the name of a contact from %s', async (_source, fields, expected) => {
  expect((await convert(fields))?.name).toBe(expected);
});

test.each([
  [
    { month: 12, day: 24, year: 1990 },
    { month: 12, day: 24, year: 1990 },
  ],
  [
    { month: 12, day: 24 },
    { month: 12, day: 24 },
  ],
  [
    { month: 12, day: 24, year: 1604 },
    { month: 12, day: 24 },
  ],
  [undefined, undefined],
])('reads the birthday %j as %j', async (birthday, expected) => {
  expect((await convert({ birthday }))?.birthday).toEqual(expected);
});

test.each([
  ['mobile', true],
  ['iPhone', true],
  ['Mobil', true],
  ['móvil', true],
  ['cellulare', true],
  ['home', false],
  ['work fax', false],
])('for the label %s, isMobile is %s', async (label, isMobile) => {
  const actual = await convert({ phoneNumbers: [{ label, number: '0151 2345' }] });

  expect(actual?.phoneNumbers).toEqual([{ number: '0151 2345', isMobile }]);
});
