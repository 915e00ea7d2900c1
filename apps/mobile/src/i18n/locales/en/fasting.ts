export const fasting = {
  switch: 'I am fasting',
  switchDetail: 'Every day, until you switch it off',
  start: 'The fast begins',
  end: 'The fast ends',
  timesHint:
    'For Ramadan, use Fajr and Maghrib where you live. They shift a little each week.',
  overnight: 'This fast runs past midnight.',
  sameTimes: 'The two times are the same. Change one of them to save.',
  suhoor: 'Suhoor',
  iftar: 'Iftar',
  about: 'On a fasting day',
  effects: {
    quiet: 'No water or meal reminders between the two times.',
    names: 'Breakfast is called suhoor, and dinner iftar.',
    same: 'Your target stays the same, and a new day still begins at midnight.',
  },
};
