export const mood = {
  title: 'المزاج',
  askToday: 'كيف حالك اليوم؟',
  askPast: 'كيف كان حالك في ذلك اليوم؟',
  strip: 'آخر {{days}} يومًا',
  blank: 'غير مسجّل',
  counts: 'عدد الأيام',
  days_zero: 'لا أيام',
  days_one: 'يوم واحد',
  days_two: 'يومان',
  days_few: '{{count}} أيام',
  days_many: '{{count}} يومًا',
  days_other: '{{count}} يوم',
};
