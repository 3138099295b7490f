import { normalizeEmail } from './email';

describe('normalizeEmail', () => {
  it.each([
    [' TesT+kids@Example.com ', 'test+kids@example.com'],
    ['you@exämple.com', 'you@exämple.com'],
    ['you@exa\u0308mple.com', 'you@exämple.com'],
    ['mailto:anna@example.com', 'anna@example.com'],
    ['mailto: anna@example.com', 'anna@example.com'],
    ['Anna Berg <anna@example.com>', 'anna@example.com'],
    ['"Berg, Anna" <anna@example.com>; ', 'anna@example.com'],
    ['anna@example.com.', 'anna@example.com'],
    ['“anna@example.com”', 'anna@example.com'],
    ["'anna@example.com'", 'anna@example.com'],
    ['(anna@example.com)', 'anna@example.com'],
    ['\ufeff\u200banna@example.com\u00a0\r\n', 'anna@example.com'],
    ['ａｎｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'anna@example.com'],
    ['o’brien@example.com', "o'brien@example.com"],
  ])('reads %j as %s', (text, expected) => {
    expect(normalizeEmail(text)).toBe(expected);
  });

  it.each([
    '',
    'anna',
    'anna@example',
    'anna@example,com',
    'anna@@example.com',
    'anna..berg@example.com',
    'anna berg@example.com',
    'anna@example.com, tom@example.com',
    'Anna <anna@example.com>, Tom <tom@example.com>',
    'anna@example.com, Tom <tom@example.com>',
    'anna@example.com\r\nBcc: tom@example.com',
  ])('refuses %j', (text) => {
    expect(normalizeEmail(text)).toBeNull();
  });

  it('refuses an address of 255 characters', () => {
    expect(normalizeEmail(`${'a'.repeat(243)}@example.com`)).toBeNull();
  });
});
