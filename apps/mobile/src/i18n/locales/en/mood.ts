export const mood = {
  title: 'Mood',
  askToday: 'How do you feel today?',
  askPast: 'How did you feel that day?',
  strip: 'The last {{days}} days',
  blank: 'Not logged',
  counts: 'How often',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
