export const mood = {
  title: 'المزاج',
  askToday: 'كيف حالك اليوم؟',
  askPast: 'كيف كان حالك في ذلك اليوم؟',
  strip: 'آخر {{days}} يومًا',
  stripUntil: '{{days}} يومًا حتى {{day}}',
  clear: 'مسح',
  clearLabel: 'مسح هذا المزاج',
  blank: 'غير مسجّل',
  counts: 'عدد الأيام',
};
