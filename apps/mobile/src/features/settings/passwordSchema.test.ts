import { passwordSchema } from './passwordSchema';

test.each([
  ['7 characters', 'a'.repeat(7), 'settings:password.tooShort'],
  ['4 emoji', '😀'.repeat(4), 'settings:password.tooShort'],
  ['8 characters', 'a'.repeat(8), undefined],
  ['72 bytes of ASCII', 'a'.repeat(72), undefined],
  ['73 bytes of ASCII', 'a'.repeat(73), 'settings:password.tooLong'],
  ['72 bytes of mixed widths', `${'é語😀'.repeat(8)}`, undefined],
  ['73 bytes of mixed widths', `${'é語😀'.repeat(8)}a`, 'settings:password.tooLong'],
])('a password of %s', (_name, password, expected) => {
  expect(passwordSchema.safeParse(password).error?.issues[0]?.message).toBe(expected);
});
