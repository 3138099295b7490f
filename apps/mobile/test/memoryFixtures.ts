import type { Credits, Delivery, Memory, MemorySummary, User } from '../src/api/types';
import { createBody } from '../src/features/drafts/body';
import { getDeviceTimeZone } from '../src/i18n/format';

/** A memory that is 181 days from 2027-01-10. */
export function buildMemorySummary(overrides: Partial<MemorySummary> = {}): MemorySummary {
  return {
    id: 'memory-1',
    title: 'A year in your new home',
    status: 'scheduled',
    lovedOneId: 'loved-one-1',
    lovedOneName: 'Oma Lise',
    deliverAt: '2027-07-10T07:00:00Z',
    localDateTime: '2027-07-10T09:00',
    timeZone: getDeviceTimeZone(),
    daysUntilDelivery: 181,
    creditKind: 'short',
    photoCount: 0,
    videoCount: 0,
    voiceDurationSec: 0,
    replyCount: 0,
    ...overrides,
  };
}

export function buildMemory(overrides: Partial<Memory> = {}): Memory {
  return {
    ...buildMemorySummary(),
    body: { ...createBody('I am thinking of you.') },
    media: [],
    deliveries: [],
    replies: [],
    writtenAt: '2027-01-10T12:00:00Z',
    editableForSec: 86_400,
    isRefundable: true,
    canResend: false,
    canForward: false,
    previewUrl: 'http://api.test/preview/signed',
    archiveUrl: 'http://api.test/preview/signed/archive',
    ...overrides,
  };
}

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'delivery-1',
    channel: 'email',
    to: 'lise@example.com',
    name: 'Oma Lise',
    role: 'recipient',
    isForward: false,
    status: 'sent',
    attempts: 1,
    createdAt: '2027-07-10T07:00:00Z',
    ...overrides,
  };
}

export function buildCredits(overrides: Partial<Credits> = {}): Credits {
  return { short: 3, long: 0, expiries: [], entitlement: { plan: 'none' }, ...overrides };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'anna@example.com',
    displayName: 'Anna',
    timeZone: 'Europe/Berlin',
    hasPassword: false,
    notificationsEnabled: false,
    createdAt: '2027-01-10T12:00:00Z',
    ...overrides,
  };
}
