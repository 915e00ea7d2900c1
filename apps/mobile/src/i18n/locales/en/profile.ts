export const profile = {
  editDetail: 'Body, goal, water, cup size and steps',
  language: 'Language',
  digits: 'Digits',
  routine: 'My routine',
  reminders: 'Reminders',
  fasting: 'Fasting days',
  privacy: 'Privacy and photo consent',
  sources: 'Health notice and sources',
  shop: 'Shop',
  export: 'Export my data',
  exportDetail: 'Everything in your account, as one JSON file',
  exportUnsent:
    'Your latest changes have not synced yet. They are in the file too, at its end, under “unsent”.',
  phones: {
    title: 'Signed-in phones',
    this: 'This phone',
    others: 'Other phones',
    none: 'No other phone is signed in to your account.',
    lost: 'Lost one, or don’t recognise it? Tap it to sign it out.',
    unnamed: 'Unnamed phone',
    since: 'Signed in {{date}}',
    lastUsed: 'Last used {{date}}, about {{time}}',
    unread: 'We could not load your phones.',
    one: {
      title: 'Sign out {{name}}?',
      message:
        'It loses access at once, and erases its copy of your diary when it next connects. Entries that it has not synced will be lost.',
      done: 'That phone is signed out.',
    },
    all: {
      action: 'Sign out all other phones',
      title: 'Sign out all other phones?',
      message:
        'They lose access at once, and erase their copies of your diary when they next connect. Entries that they have not synced will be lost.',
      done: 'Your other phones are signed out.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Everything stored on this phone will be erased. What has synced stays in your account.',
    sending: 'Sending your latest changes first…',
    unsent_one: '{{count}} change has not synced, and would be lost.',
    unsent_other: '{{count}} changes have not synced, and would be lost.',
    revocationUnsent:
      'You revoked photo consent, but that has not reached your account yet. If you sign out now, revoke it again next time.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your account and all its entries will be erased from the server and from your phones. This cannot be undone.',
    offline: 'Deleting your account needs a connection.',
  },
};
