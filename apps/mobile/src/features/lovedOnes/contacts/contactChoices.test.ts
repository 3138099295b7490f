import type { DeviceContact } from '../../../services';
import { getContactChoices } from './contactChoices';

const LANDLINE = { number: '030 123456', isMobile: false };
const US_MOBILE = { number: '+1 213 373 4253', isMobile: true };
const GERMAN_MOBILE = { number: '0172 1234567', isMobile: false };

function getChoices(contact: Partial<DeviceContact>) {
  return getContactChoices(
    { id: '1', name: 'Clara', emails: [], phoneNumbers: [], ...contact },
    'DE',
  );
}

it('orders numbers by whether a text reaches them, whatever their label', () => {
  const { numbers } = getChoices({ phoneNumbers: [LANDLINE, US_MOBILE, GERMAN_MOBILE] });

  expect(numbers.map(({ text }) => text)).toEqual([
    '+49 172 1234567',
    '+1 213 373 4253',
    '030 123456',
  ]);
});

it('lists a number stored in two spellings once', () => {
  const phoneNumbers = [GERMAN_MOBILE, { number: '+491721234567', isMobile: true }];

  expect(getChoices({ phoneNumbers }).numbers).toHaveLength(1);
});

it('lists an email stored in two spellings once', () => {
  expect(getChoices({ emails: ['Clara@Example.com', 'clara@example.com '] }).emails).toEqual([
    'clara@example.com',
  ]);
});

it('does not prefill a landline', () => {
  expect(getChoices({ phoneNumbers: [LANDLINE] }).prefill.mobile).toBeUndefined();
});

it('prefills an unrecognized number that is labeled mobile, so that it can be corrected', () => {
  expect(getChoices({ phoneNumbers: [{ number: '211234', isMobile: true }] }).prefill.mobile).toBe(
    '211234',
  );
});
