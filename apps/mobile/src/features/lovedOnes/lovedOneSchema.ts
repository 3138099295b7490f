import { z } from 'zod';

import type { Birthday, LovedOne, LovedOneInput, TrustedContactInput } from '../../api/types';
import type { ContactPrefill } from '../../navigation/routes';
import { countCharacters, nameSchema, normalizeLine } from '../../validation/text';
import {
  addIssue,
  checkAddresses,
  toAddresses,
  toAddressValues,
  type AddressValues,
} from './addressRules';

export const MAX_TRUSTED_CONTACT_COUNT = 2;
const MAX_RELATIONSHIP_LENGTH = 40;

export interface LovedOneValues extends AddressValues {
  name: string;
  relationship: string;
  birthday: Birthday | null;
  noDirectContact: boolean;
  /** Each entry has passed the schema of `createTrustedContactSchema`. */
  trustedContacts: TrustedContactInput[];
}

export function toInitialValues(prefill: ContactPrefill = {}): LovedOneValues {
  const { name = '', email = '', mobile = '', birthday = null, noDirectContact = false } = prefill;
  return { name, relationship: '', email, mobile, birthday, noDirectContact, trustedContacts: [] };
}

export function toLovedOneValues(lovedOne: LovedOne): LovedOneValues {
  return {
    name: lovedOne.name,
    relationship: lovedOne.relationship ?? '',
    ...toAddressValues(lovedOne),
    birthday: lovedOne.birthday ?? null,
    noDirectContact: lovedOne.noDirectContact,
    trustedContacts: lovedOne.trustedContacts.map(({ id, name, email, mobileE164, isSender }) => ({
      id,
      name,
      email,
      mobileE164,
      isSender,
    })),
  };
}

/**
 * The form keeps both the addresses and the trusted contacts, so that the switch loses nothing.
 * Only the half that `noDirectContact` selects is validated and sent.
 */
export function createLovedOneSchema(
  region: string | undefined,
): z.ZodType<LovedOneInput, LovedOneValues> {
  return z
    .object({
      name: nameSchema,
      relationship: z
        .string()
        .overwrite(normalizeLine)
        .refine(
          (text) => countCharacters(text) <= MAX_RELATIONSHIP_LENGTH,
          'lovedOnes:validation.relationshipTooLong',
        ),
      email: z.string(),
      mobile: z.string(),
      birthday: z.custom<Birthday | null>(),
      noDirectContact: z.boolean(),
      trustedContacts: z.array(z.custom<TrustedContactInput>()).max(MAX_TRUSTED_CONTACT_COUNT),
    })
    .superRefine((values, context) => {
      if (!values.noDirectContact) checkAddresses(values, region, context);
      else if (values.trustedContacts.length === 0) {
        addIssue(context, 'trustedContacts', 'lovedOnes:validation.trustedRequired');
      }
    })
    .transform((values) => ({
      name: values.name,
      relationship: values.relationship || undefined,
      birthday: values.birthday ?? undefined,
      noDirectContact: values.noDirectContact,
      ...(values.noDirectContact
        ? { trustedContacts: values.trustedContacts }
        : toAddresses(values, region)),
    }));
}

export interface TrustedContactValues extends AddressValues {
  id: string;
  isSender: boolean;
  name: string;
}

export function toTrustedContactValues(contact: TrustedContactInput): TrustedContactValues {
  const { id, isSender, name = '' } = contact;
  return { id, isSender, name, ...toAddressValues(contact) };
}

/** A trusted contact must be reachable and share no address with `otherContacts`. */
export function createTrustedContactSchema(
  region: string | undefined,
  otherContacts: TrustedContactInput[],
): z.ZodType<TrustedContactInput, TrustedContactValues> {
  return z
    .object({
      id: z.string(),
      isSender: z.boolean(),
      name: nameSchema,
      email: z.string(),
      mobile: z.string(),
    })
    .superRefine((values, context) => {
      checkAddresses(values, region, context);
      const { email, mobileE164 } = toAddresses(values, region);
      if (email && otherContacts.some((other) => other.email === email)) {
        addIssue(context, 'email', 'lovedOnes:validation.duplicate');
      }
      if (mobileE164 && otherContacts.some((other) => other.mobileE164 === mobileE164)) {
        addIssue(context, 'mobile', 'lovedOnes:validation.duplicate');
      }
    })
    .transform(({ id, isSender, name, ...values }) => ({
      id,
      isSender,
      name,
      ...toAddresses(values, region),
    }));
}
