import type { ZodSafeParseResult } from 'zod';

import {
  createLovedOneSchema,
  createTrustedContactSchema,
  toInitialValues,
  type LovedOneValues,
} from './lovedOneSchema';

const JONAS = {
  id: 'jonas',
  isSender: false,
  name: 'Jonas',
  email: 'jonas@example.com',
  mobileE164: '+491721234567',
};

function parseLovedOne(values: Partial<LovedOneValues>) {
  return createLovedOneSchema('DE').safeParse({ ...toInitialValues({ name: 'Mia' }), ...values });
}

function parseSecondContact(values: { email?: string; mobile?: string }) {
  const contact = { id: 'lise', isSender: false, name: 'Lise', email: '', mobile: '', ...values };
  return createTrustedContactSchema('DE', [JONAS]).safeParse(contact);
}

function listIssues({ error }: ZodSafeParseResult<unknown>) {
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('createLovedOneSchema', () => {
  it('reports a missing name and a missing address together', () => {
    expect(listIssues(parseLovedOne({ name: '' }))).toEqual([
      'name: common:validation.nameRequired',
      'email: lovedOnes:validation.unreachable',
    ]);
  });

  it('accepts a European mobile alone', () => {
    expect(parseLovedOne({ mobile: '0172 1234567' }).data?.mobileE164).toBe('+491721234567');
  });

  it('refuses a non-European mobile alone', () => {
    expect(listIssues(parseLovedOne({ mobile: '+1 213 373 4253' }))).toEqual([
      'mobile: lovedOnes:validation.smsUnsupported',
    ]);
  });

  it('accepts a non-European mobile with an email', () => {
    expect(parseLovedOne({ mobile: '+1 213 373 4253', email: 'a@example.com' }).success).toBe(true);
  });

  it('refuses an invalid mobile instead of dropping it', () => {
    expect(listIssues(parseLovedOne({ mobile: '12345', email: 'a@example.com' }))).toEqual([
      'mobile: lovedOnes:validation.mobile',
    ]);
  });

  it('requires a trusted contact with noDirectContact', () => {
    expect(listIssues(parseLovedOne({ noDirectContact: true }))).toEqual([
      'trustedContacts: lovedOnes:validation.trustedRequired',
    ]);
  });

  it('ignores the hidden address fields with noDirectContact', () => {
    const actual = parseLovedOne({
      noDirectContact: true,
      trustedContacts: [JONAS],
      email: 'mia@',
    });

    expect(actual.data).toEqual({ name: 'Mia', noDirectContact: true, trustedContacts: [JONAS] });
  });

  it('omits the trusted contacts without noDirectContact', () => {
    const actual = parseLovedOne({ trustedContacts: [JONAS], email: 'mia@example.com' });

    expect(actual.data).toEqual({ name: 'Mia', noDirectContact: false, email: 'mia@example.com' });
  });
});

describe('createTrustedContactSchema', () => {
  it('requires an address', () => {
    expect(listIssues(parseSecondContact({}))).toEqual(['email: lovedOnes:validation.unreachable']);
  });

  it.each([
    ['email', ' Jonas@Example.com'],
    ['mobile', '0172 123 45 67'],
  ])('refuses the other contact’s %s in another spelling', (field, text) => {
    expect(listIssues(parseSecondContact({ [field]: text }))).toEqual([
      `${field}: lovedOnes:validation.duplicate`,
    ]);
  });
});
