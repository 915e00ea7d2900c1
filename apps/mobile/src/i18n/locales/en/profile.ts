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
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Everything stored on this phone will be erased. What has synced stays in your account.',
    sending: 'Sending your latest changes first…',
    unsent_one: '{{count}} change has not synced, and would be lost.',
    unsent_other: '{{count}} changes have not synced, and would be lost.',
    revocationUnsent:
      'The server has not heard yet that you withdrew photo consent. If you sign out now, withdraw it again next time.',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your account and all its entries will be erased from the server and from your phones. This cannot be undone.',
    offline: 'Deleting your account needs a connection.',
  },
};
