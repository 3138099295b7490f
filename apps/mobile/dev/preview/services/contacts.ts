import type { Contacts, DeviceContact } from '../../../src/services';
import { readDeviceSettings } from './deviceSettings';

/** Invented people, with numbers from the ranges that regulators reserve for fiction. */
const DEMO_CONTACTS: DeviceContact[] = [
  {
    id: 'demo-1',
    name: 'Clara Lindqvist (demo)',
    emails: ['clara@example.com', 'c.lindqvist@work.example'],
    phoneNumbers: [
      { number: '+46 8 465 004 12', isMobile: false },
      { number: '+46 70 174 06 05', isMobile: true },
      { number: '+46 70 174 06 06', isMobile: true },
    ],
    birthday: { month: 3, day: 14, year: 1988 },
  },
  {
    id: 'demo-2',
    name: 'Henri Moreau (demo)',
    emails: ['henri@example.com'],
    phoneNumbers: [{ number: '+33 6 39 98 12 34', isMobile: true }],
    birthday: { month: 12, day: 24 },
  },
  {
    id: 'demo-3',
    name: 'June Okafor (demo)',
    emails: [],
    phoneNumbers: [{ number: '+1 202 555 0143', isMobile: true }],
  },
  { id: 'demo-4', name: 'Tomás Ferreira (demo)', emails: ['tomas@example.com'], phoneNumbers: [] },
  {
    id: 'demo-5',
    name: 'Zoë Bakker (demo)',
    emails: [],
    phoneNumbers: [],
    birthday: { month: 2, day: 29, year: 2020 },
  },
];

export const demoContacts: Contacts = {
  getAll: async () => readDeviceSettings().contacts ?? DEMO_CONTACTS,
};
