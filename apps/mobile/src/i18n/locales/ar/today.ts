export const today = {
  greeting: {morning: 'صباح الخير', afternoon: 'مساء الخير', evening: 'مساء الخير'},
  backToToday: 'العودة إلى اليوم',
  openDay: 'فتح يوم آخر',
  addMeal: 'إضافة وجبة',
  calories: {of: 'من {{target}} سعرة', gramsOf: '{{eaten}} من {{target}} غ', left: 'المتبقي {{value}} سعرة', above: '{{value}} سعرة فوق الهدف'},
  sync: {
    offline: 'لا يوجد اتصال، والتسجيل متاح كالمعتاد.',
    waiting_zero: 'لا تغييرات بانتظار المزامنة',
    waiting_one: 'تغيير واحد محفوظ هنا بانتظار المزامنة',
    waiting_two: 'تغييران محفوظان هنا بانتظار المزامنة',
    waiting_few: '{{count}} تغييرات محفوظة هنا بانتظار المزامنة',
    waiting_many: '{{count}} تغييرًا محفوظًا هنا بانتظار المزامنة',
    waiting_other: '{{count}} تغيير محفوظ هنا بانتظار المزامنة',
    setAside: 'لم يقبل الخادم ما يلي. يُرجى إدخاله من جديد.',
    kinds: {meal: 'وجبة', water: 'كوب ماء', mood: 'مزاج', profile: 'تعديل في بياناتك', workoutProgress: 'تقدّم في تمرين', workoutCompletion: 'تمرين', other: 'أحد الإعدادات'},
  },
};
