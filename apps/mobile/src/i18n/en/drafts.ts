export const drafts = {
  saving: 'Saving…',
  saved: 'Draft saved',
  notSaved: 'Not saved',
  failure: {
    title: 'Your latest changes aren’t saved',
    storage_full: 'There’s no room left on this phone. Free up some space, then try again.',
    too_large: 'This is more text than one memory can hold. Move some of it to a second memory.',
    failed: 'They’re still here while Yearpost is open. Please try again.',
  },
  editing: 'Arrives on {{date}}. They get the earlier version until you save.',
  newRecipient: 'With a new recipient, a link that you’ve already shared stops working.',
  closed: {
    title: 'This memory can’t be changed any more',
    sent: 'It has been sent, or is about to be, with the files it had. You can keep your words and new files as a new draft.',
    deleted: 'It has been cancelled. You can keep your words and new files as a new draft.',
    keepAsNew: 'Keep as a new draft',
  },
  missing: {
    title: 'This draft is gone',
    message: 'It has been scheduled or deleted.',
    action: 'Back to your memories',
  },
  missingMedia: {
    message_one: 'One photo, recording or video is no longer on this phone.',
    message_other: '{{count}} photos, recordings or videos are no longer on this phone.',
    remove_one: 'Remove it from the draft',
    remove_other: 'Remove them from the draft',
  },
} as const;
