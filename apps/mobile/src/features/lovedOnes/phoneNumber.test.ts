import { isSmsSupported, normalizePhoneNumber } from './phoneNumber';

describe('normalizePhoneNumber', () => {
  it.each([
    ['national format', '07400 123456', 'GB', '+447400123456'],
    ['trunk prefix in parentheses', '+44 (0)7400 123456', 'DE', '+447400123456'],
    ['trunk prefix after the calling code', '+44 07400 123456', 'GB', '+447400123456'],
    ['00 prefix on a US phone', '0044 7400 123456', 'US', '+447400123456'],
    [
      'bidi isolates and no-break spaces',
      '\u2068+49\u00a0172\u00a01234567\u2069',
      'DE',
      '+491721234567',
    ],
    ['narrow no-break spaces', '+33\u202f6\u202f12\u202f34\u202f56\u202f78', 'FR', '+33612345678'],
    ['Faroe Islands', '+298 211234', 'DK', '+298211234'],
    ['Kazakhstan', '+7 701 123 4567', 'DE', '+77011234567'],
    ['United States', '+1 (213) 373-4253', 'DE', '+12133734253'],
    ['landline', '+49 30 123456', 'DE', null],
    ['too short', '12345', 'DE', null],
    ['slash and hyphen', '0172/123-4567', 'DE', '+491721234567'],
    ['en dashes', '0172\u2013123\u20134567', 'DE', '+491721234567'],
    ['dots', '06.12.34.56.78', 'FR', '+33612345678'],
    ['calling code in parentheses', '(+49) 172 1234567', 'GB', '+491721234567'],
    ['calling code with no plus sign', '491721234567', 'DE', '+491721234567'],
    ['tel link', 'tel:+49-172-1234567', 'GB', '+491721234567'],
    ['label and full stop', 'Mobile: +49 172 1234567.', 'GB', '+491721234567'],
    ['spreadsheet apostrophe', "'+491721234567\r\n", 'GB', '+491721234567'],
    ['full-width digits', '＋４９ １７２ １２３４５６７', 'GB', '+491721234567'],
    ['Arabic-Indic digits', '+٤٩١٧٢١٢٣٤٥٦٧', 'GB', '+491721234567'],
    ['US international prefix', '011 44 7400 123456', 'US', '+447400123456'],
    ['Australian international prefix', '0011 44 7400 123456', 'AU', '+447400123456'],
    ['lower-case region', '07400 123456', 'gb', '+447400123456'],
    ['unknown region', '+44 7400 123456', '419', '+447400123456'],
    ['national format with no region', '07400 123456', undefined, null],
    ['two numbers', '+49 172 1234567, +49 172 7654321', 'DE', null],
    ['extension', '+1 213 373 4253 ext. 12', 'US', null],
    ['scientific notation', '4.91721E+11', 'DE', null],
    ['empty text', '', 'DE', null],
  ])('handles %s', (_description, text, region, expected) => {
    expect(normalizePhoneNumber(text, region)).toBe(expected);
  });
});

describe('isSmsSupported', () => {
  it.each([
    ['+447400123456', true],
    ['+491721234567', true],
    ['+33612345678', true],
    ['+298211234', true],
    ['+77011234567', false],
    ['+12133734253', false],
    ['+299221234', false],
  ])('returns for %s: %s', (mobileE164, expected) => {
    expect(isSmsSupported(mobileE164)).toBe(expected);
  });
});
