export const today = {
  greeting: {
    morning: 'صباح الخير',
    afternoon: 'مساء الخير',
    evening: 'مساء الخير',
  },
  backToToday: 'العودة إلى اليوم',
  openDay: 'فتح يوم آخر',
  marks: {today: 'اليوم', logged: 'فيه تسجيلات'},
  sync: {
    offline: 'لا يوجد اتصال، والتسجيل متاح كالمعتاد.',
    waiting_zero: 'لا تغييرات بانتظار المزامنة',
    waiting_one: 'تغيير واحد بانتظار المزامنة',
    waiting_two: 'تغييران بانتظار المزامنة',
    waiting_few: '{{count}} تغييرات بانتظار المزامنة',
    waiting_many: '{{count}} تغييرًا بانتظار المزامنة',
    waiting_other: '{{count}} تغيير بانتظار المزامنة',
    setAside: 'تعذّر حفظ ما يلي في حسابك، ويمكن إدخاله من جديد.',
    deletedElsewhere: 'لم يُحفظ تعديلك على ما يلي، لأنه حُذف من هاتف آخر.',
    accountFull:
      'امتلأ حسابك، فتبقى التسجيلات الجديدة على هذا الهاتف. حذف تسجيلات قديمة يفسح لها مكانًا.',
    kinds: {
      meal: 'وجبة',
      water: 'كوب ماء',
      mood: 'مزاج',
      profile: 'تعديل في ملفك الشخصي',
      weighIn: 'قياس وزن',
      exercise: 'رياضة',
      workoutProgress: 'تقدّم في تمرين',
      workoutCompletion: 'تمرين',
      other: 'أحد الإعدادات',
    },
  },
};
