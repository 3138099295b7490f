import { indexContacts, searchContacts } from './contactSearch';

const INDEX = indexContacts([
  { id: '1', name: 'Zoë Bakker', emails: [], phoneNumbers: [] },
  {
    id: '2',
    name: 'Łukasz Strauß',
    emails: [],
    phoneNumbers: [{ number: '+49 172 1234567', isMobile: true }],
  },
  { id: '3', name: 'émile O’Brien', emails: ['painter@example.com'], phoneNumbers: [] },
  { id: '4', name: '', emails: ['anonymous@example.org'], phoneNumbers: [] },
  { id: '5', name: '', emails: [], phoneNumbers: [] },
]);

function searchTitles(query: string) {
  return searchContacts(INDEX, query).map(({ title }) => title);
}

it('lists the contacts that have a name or an address, ignoring case and accents in the order', () => {
  expect(searchTitles('')).toEqual([
    'anonymous@example.org',
    'émile O’Brien',
    'Łukasz Strauß',
    'Zoë Bakker',
  ]);
});

it.each([
  ['zoe', 'Zoë Bakker'],
  [' BAKKER  zo ', 'Zoë Bakker'],
  ['lukasz strauss', 'Łukasz Strauß'],
  ['0172 123', 'Łukasz Strauß'],
  ["o'brien", 'émile O’Brien'],
  ['painter', 'émile O’Brien'],
])('finds for %j only %s', (query, expected) => {
  expect(searchTitles(query)).toEqual([expected]);
});
