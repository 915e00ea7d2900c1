export const signIn = {
  tagline: 'A calm place for your meals, water, movement and mood.',
  email: 'E-mail',
  emailHint: 'We send a one-time code. There is no password.',
  requestCode: 'Send me a code',
  haveCode: 'I already have a code',
  sentTo: {
    email: 'We sent a code to {{email}}',
    terminal:
      'This server sends no e-mail yet. Look in the terminal where it runs for the code for {{email}}',
  },
  code: 'Sign-in code',
  signIn: 'Sign in',
  resend: 'Send again',
  resent: 'Your code is on its way.',
  changeEmail: 'Change e-mail',
  ended: {
    expired:
      'Your sign-in has ended. Your diary is still on this phone: sign in with the same e-mail to carry on.',
    unsent_one:
      '{{count}} change is waiting to sync, and another address would erase it.',
    unsent_other:
      '{{count}} changes are waiting to sync, and another address would erase them.',
    session_ended:
      'This phone was signed out from another one, and its copy of the diary was erased. Sign in to bring back what had synced.',
    account_deleted:
      'The account was deleted, so its diary was erased from this phone too. You can start again with any e-mail.',
  },
  fetching: 'Bringing your diary to this phone…',
  fetchStalled: 'We need a connection once, to bring your diary to this phone.',
  notice: {
    title: 'Before you start',
    heading: 'A companion, not a doctor',
    educational:
      'All figures in this app are educational. They are not medical advice, a diagnosis or a treatment.',
    estimates:
      'Calorie targets and photo results are estimates, and they can be wrong. Never use them to dose insulin or other medicine, or to judge allergens.',
    askFirst:
      'Talk to a doctor or dietitian before you change how you eat or move if you are pregnant or breastfeeding, are under eighteen, live with a health condition, or have had an eating disorder.',
    listen:
      'Stop exercising if you feel pain, dizziness or unusual shortness of breath.',
    understand: 'I understand',
  },
  sources: {
    title: 'Where the figures come from',
    formula: {
      use: 'Calorie target',
      citation:
        'The Mifflin-St Jeor formula, American Journal of Clinical Nutrition',
    },
    activity: {
      use: 'Movement',
      citation: 'WHO guidelines on physical activity and sedentary behaviour',
    },
    nutrients: {use: 'Nutrients', citation: 'USDA FoodData Central'},
    macros: {
      use: 'Protein, carbs and fat',
      citation: 'Dietary Reference Intakes, Institute of Medicine',
    },
  },
};
