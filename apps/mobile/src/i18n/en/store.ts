export const store = {
  title: 'Store',
  balance: {
    short: 'Short-range credits',
    long: 'Long-range credits',
    shortReach: 'Up to 1 year ahead',
    longReach: 'Up to 25 years ahead',
    label: '{{name}}: {{count}}. {{reach}}',
    explanation: 'A credit is like a stamp: one sends one memory.',
  },
  credits: {
    short_one: '{{count}} short-range credit',
    short_other: '{{count}} short-range credits',
    long_one: '{{count}} long-range credit',
    long_other: '{{count}} long-range credits',
    both: '{{first}} and {{second}}',
  },
  missing: {
    short: {
      title: 'You’re out of credits',
      message: 'Any credit covers this date. Your memory is safe while you decide.',
    },
    long: {
      title: 'This date needs a long-range credit',
      message:
        'It’s more than a year away. Your memory is safe, and you can also go back and pick an earlier date.',
    },
  },
  plan: {
    section: 'Your plan',
    none: 'No plan',
    noneDetail: 'Free and single credits never expire.',
    ended: 'Your last plan ended on {{date}}.',
    yearly: 'Yearly plan',
    monthly: 'Monthly plan',
    activeUntil: 'Active until {{date}}',
    expiry: 'Use by {{date}}',
  },
  products: {
    section: 'Add credits',
    yearly: {
      name: 'Yearly',
      detail: '360 memories, usable at once: 300 up to 1 year ahead and 60 up to 25 years.',
      buy: 'Continue with Yearly',
    },
    monthly: {
      name: 'Monthly',
      detail: '30 memories a month: 25 up to 1 year ahead and 5 up to 25 years.',
      buy: 'Continue with Monthly',
    },
    single: {
      name: 'Single memory',
      detail: 'One memory, up to 25 years ahead. The credit never expires.',
      buy: 'Buy a single memory',
    },
    price: { year: '{{price}} a year', month: '{{price}} a month', once: '{{price}}' },
    terms: {
      year: 'Renews every year at {{price}} until you cancel in your phone’s store. Unused plan credits end with the year.',
      month:
        'Renews every month at {{price}} until you cancel in your phone’s store. Unused plan credits end with the month.',
      once: 'One payment of {{price}}. Nothing renews.',
    },
    promise: 'A scheduled memory is always delivered, even after your plan ends.',
  },
  unavailable: {
    title: 'Purchases are not available yet',
    message: 'The credits you have keep working, and every scheduled memory will be delivered.',
  },
  unsent: {
    title: 'Your credits are on their way',
    message: 'Your purchase is saved on this phone. We’ll add the credits as soon as we can.',
    action: 'Try now',
  },
  restore: 'Restore purchases',
  termsLink: 'Terms',
  privacyLink: 'Privacy',
  done: 'OK',
  creditsAdded: 'Credits added. Thank you.',
  cancelled: 'Cancelled. You haven’t been charged.',
  outcome: {
    purchased: { title: 'Thank you', message: 'You now have {{balance}}.' },
    restored: { title: 'Purchases restored', message: 'You have {{balance}}.' },
    pending: {
      title: 'Waiting for approval',
      message:
        'Your bank or family organiser needs to approve this. The credits will appear once they do.',
    },
    failed: {
      title: 'That didn’t go through',
      message: 'Check your payment method in your phone’s store, then try again.',
    },
    expired: {
      title: 'This plan has ended',
      message:
        'Its period is over, so it adds no credits. Your scheduled memories will still be delivered.',
    },
    invalid: {
      title: 'We couldn’t confirm this purchase',
      message: 'No credits were added. If you were charged, try “Restore purchases”.',
    },
    otherAccount: {
      title: 'Bought for another account',
      message: 'This purchase belongs to another Yearpost account. Sign in there to use it.',
    },
    unsent: {
      title: 'Your purchase is safe',
      message: 'We can’t reach Yearpost right now. The credits will be added as soon as we can.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'Your phone’s store has no Yearpost purchases for the account it is signed in to.',
    },
    restoreFailed: {
      title: 'We couldn’t restore purchases',
      message: 'Check your connection and try again.',
    },
  },
  history: {
    title: 'Credit history',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Credits that you add or use will be listed here.',
    signup: 'Welcome gift',
    yearly: 'Yearly plan',
    monthly: 'Monthly plan',
    single: 'Single memory',
    consume: 'Used for a memory',
    consumeTitled: 'Used for “{{title}}”',
    refund: 'Returned from a memory',
    refundTitled: 'Returned from “{{title}}”',
    kind: { short: 'Short-range', long: 'Long-range' },
    validUntil: 'Valid until {{date}}',
  },
} as const;
