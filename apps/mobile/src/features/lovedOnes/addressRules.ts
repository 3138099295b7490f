import type { z } from 'zod';

import { normalizeEmail } from '../../validation/email';
import { normalizeLine } from '../../validation/text';
import type { Addresses } from './lovedOneText';
import { formatPhoneNumber, isSmsSupported, normalizePhoneNumber } from './phoneNumber';

/** The two address fields, as typed. */
export interface AddressValues {
  email: string;
  mobile: string;
}

export function toAddressValues({ email = '', mobileE164 }: Addresses): AddressValues {
  return { email, mobile: mobileE164 ? formatPhoneNumber(mobileE164) : '' };
}

export function toAddresses(values: AddressValues, region: string | undefined): Addresses {
  return {
    email: normalizeEmail(values.email) ?? undefined,
    mobileE164: normalizePhoneNumber(values.mobile, region) ?? undefined,
  };
}

export function addIssue(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

/** Adds an issue unless each given address is valid and a delivery can reach one of them. */
export function checkAddresses(
  values: AddressValues,
  region: string | undefined,
  context: z.RefinementCtx,
): void {
  const { email, mobileE164 } = toAddresses(values, region);
  const hasEmailText = normalizeLine(values.email) !== '';
  const hasMobileText = normalizeLine(values.mobile) !== '';

  if (hasEmailText && !email) addIssue(context, 'email', 'common:validation.email');
  if (hasMobileText && !mobileE164) addIssue(context, 'mobile', 'lovedOnes:validation.mobile');
  if (!hasEmailText && !hasMobileText) {
    addIssue(context, 'email', 'lovedOnes:validation.unreachable');
  }
  if (!hasEmailText && mobileE164 && !isSmsSupported(mobileE164)) {
    addIssue(context, 'mobile', 'lovedOnes:validation.smsUnsupported');
  }
}
