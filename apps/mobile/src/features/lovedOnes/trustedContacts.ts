import type { LovedOne, TrustedContact, TrustedContactInput } from '../../api/types';

/** Returns the saved version of `contact`, unless it is new or its addresses were edited. */
export function findSavedContact(
  lovedOne: LovedOne | undefined,
  contact: TrustedContactInput,
): TrustedContact | undefined {
  return lovedOne?.trustedContacts.find(
    ({ id, email, mobileE164 }) =>
      id === contact.id && email === contact.email && mobileE164 === contact.mobileE164,
  );
}

/** Lists the contacts that a save added or gave new addresses, and that have not been told. */
export function listContactsToIntroduce(
  before: LovedOne | undefined,
  after: LovedOne,
): TrustedContact[] {
  return after.trustedContacts.filter(
    (contact) => !contact.isSender && !contact.introducedAt && !findSavedContact(before, contact),
  );
}

export function canForwardHeld({ noDirectContact, heldCount }: LovedOne): boolean {
  return !noDirectContact && heldCount > 0;
}
