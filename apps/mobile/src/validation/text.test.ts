import { nameSchema } from './text';

describe('nameSchema', () => {
  it.each([
    ['  Oma \u00a0 Lise\r\n', 'Oma Lise'],
    ['\u2068Zoe\u0308\u2069', 'Zoë'],
    ['<script>"Mia"</script>', '<script>"Mia"</script>'],
    ['Family 👨‍👩‍👧', 'Family 👨‍👩‍👧'],
  ])('reads %j as %j', (text, expected) => {
    expect(nameSchema.parse(text)).toBe(expected);
  });

  it('accepts 80 code points', () => {
    expect(nameSchema.safeParse('😀'.repeat(80)).success).toBe(true);
  });

  it('refuses 81 code points', () => {
    expect(nameSchema.safeParse('a'.repeat(81)).success).toBe(false);
  });

  it('refuses a name with no visible character', () => {
    expect(nameSchema.safeParse(' \u200b ').success).toBe(false);
  });
});
