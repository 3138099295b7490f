import AddressBook, { type Contact } from 'react-native-contacts';

import type { Contacts, DeviceContact } from '../contacts';

/** Apple's placeholder for a birthday with no year. */
const UNKNOWN_YEAR = 1604;
/** Both platforms translate the label into the device's language. */
const MOBILE_LABEL =
  /m[oó]bi|m[oó]v[ie]l|cel+(ul|\b)|iphone|portable|handy|komórk|matkapuh|моб|κινητ/i;

export const nativeContacts: Contacts = {
  getAll: async () => (await AddressBook.getAllWithoutPhotos()).map(toDeviceContact),
};

/** The library's types mark every field as present, but each platform omits or nulls some. */
function toDeviceContact(contact: Contact): DeviceContact {
  const fullName = [contact.givenName, contact.middleName, contact.familyName]
    .filter(Boolean)
    .join(' ');
  return {
    id: contact.recordID,
    name: contact.displayName || fullName || contact.company || '',
    emails: contact.emailAddresses.map(({ email }) => email),
    phoneNumbers: contact.phoneNumbers.map(({ number, label }) => ({
      number,
      isMobile: MOBILE_LABEL.test(label),
    })),
    birthday: toBirthday(contact.birthday),
  };
}

function toBirthday({
  month,
  day,
  year,
}: Partial<Contact['birthday']> = {}): DeviceContact['birthday'] {
  if (!month || !day) {
    return undefined;
  }
  return year && year > UNKNOWN_YEAR ? { month, day, year } : { month, day };
}
