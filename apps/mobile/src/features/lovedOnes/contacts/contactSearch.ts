import type { DeviceContact } from '../../../services';
import { foldText } from '../../../validation/searchText';
import { normalizeLine } from '../../../validation/text';

export interface IndexedContact {
  contact: DeviceContact;
  /** The name, or an address when the contact has no name. */
  title: string;
  searchText: string;
  phoneDigits: string;
}

function removeNonDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Sorts `contacts` by name and computes the text to search once, not on each keystroke. */
export function indexContacts(contacts: DeviceContact[]): IndexedContact[] {
  return contacts
    .map((contact) => {
      const numbers = contact.phoneNumbers.map(({ number }) => number);
      const title = normalizeLine(contact.name) || contact.emails[0] || numbers[0] || '';
      const searchText = foldText([title, ...contact.emails].join(' '));
      return { contact, title, searchText, phoneDigits: numbers.map(removeNonDigits).join(' ') };
    })
    .filter(({ title }) => title !== '')
    .sort(
      (left, right) =>
        Number(left.searchText > right.searchText) - Number(left.searchText < right.searchText),
    );
}

/** Matches every word of `query` in any order, ignoring case and accents, or part of a number. */
export function searchContacts(contacts: IndexedContact[], query: string): IndexedContact[] {
  const foldedQuery = foldText(query);
  const words = foldedQuery.split(' ');
  // Leading zeros are a dialing prefix, which the stored number may not have.
  const digits = /^[\d\s()+./-]+$/.test(foldedQuery)
    ? removeNonDigits(foldedQuery).replace(/^0+(?=\d)/, '')
    : '';
  return contacts.filter(
    ({ searchText, phoneDigits }) =>
      words.every((word) => searchText.includes(word)) ||
      (digits !== '' && phoneDigits.includes(digits)),
  );
}
