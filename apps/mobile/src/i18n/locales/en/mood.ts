export const mood = {
  title: 'Mood',
  askToday: 'How do you feel today?',
  askPast: 'How did you feel that day?',
  strip: 'The last {{days}} days',
  stripUntil: '{{days}} days up to {{day}}',
  clear: 'Clear',
  clearLabel: 'Clear this mood',
  blank: 'Not logged',
  counts: 'How often',
};
