import { suggestEmailDomain } from './emailTypo';

test.each([
  ['lise@gmial.com', 'gmail.com'],
  ['lise@gmail.con', 'gmail.com'],
  ['lise@gmail.comm', 'gmail.com'],
  [' Lise@Hotmal.com ', 'hotmail.com'],
])('"%s" suggests %s', (text, expected) => {
  expect(suggestEmailDomain(text)).toBe(expected);
});

test.each(['lise@gmail.com', 'lise@ymail.com', 'lise@hotmail.de', 'lise@example.com', 'lise@', ''])(
  '"%s" gets no suggestion',
  (text) => {
    expect(suggestEmailDomain(text)).toBeUndefined();
  },
);
