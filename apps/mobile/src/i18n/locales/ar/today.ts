export const today = {
  greeting: {
    morning: 'صباح الخير',
    afternoon: 'مساء الخير',
    evening: 'مساء الخير',
  },
  backToToday: 'العودة إلى اليوم',
  openDay: 'فتح يوم آخر',
  sync: {
    offline: 'لا يوجد اتصال، والتسجيل متاح كالمعتاد.',
    waiting_zero: 'لا تغييرات بانتظار المزامنة',
    waiting_one: 'تغيير واحد بانتظار المزامنة',
    waiting_two: 'تغييران بانتظار المزامنة',
    waiting_few: '{{count}} تغييرات بانتظار المزامنة',
    waiting_many: '{{count}} تغييرًا بانتظار المزامنة',
    waiting_other: '{{count}} تغيير بانتظار المزامنة',
    setAside: 'لم يقبل الخادم ما يلي. يُرجى إدخاله من جديد.',
    kinds: {
      meal: 'وجبة',
      water: 'كوب ماء',
      mood: 'مزاج',
      profile: 'تعديل في بياناتك',
      workoutProgress: 'تقدّم في تمرين',
      workoutCompletion: 'تمرين',
      other: 'أحد الإعدادات',
    },
  },
};
