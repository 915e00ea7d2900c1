import {LIMITS, type Locale} from '@wellness/core';

const WORDS = {
  en: {
    direction: 'ltr',
    subject: 'Your Rifq sign-in code',
    lead: 'Enter this code in Rifq to sign in:',
    note: `It works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, you can ignore this message.`,
  },
  ar: {
    direction: 'rtl',
    subject: 'رمز الدخول إلى رِفق',
    lead: 'هذا رمز الدخول إلى تطبيق رِفق:',
    note: `الرمز صالح لمرة واحدة خلال ${LIMITS.codeMinutes} دقائق. إن لم يكن الطلب منك، فيمكن تجاهل هذه الرسالة.`,
  },
};

/** The code keeps ASCII digits in both languages, so that phones offer to fill it in. */
export function codeMail(code: string, locale: Locale) {
  const {direction, subject, lead, note} = WORDS[locale];
  return {
    subject,
    text: `${lead}\n\n${code}\n\n${note}\n`,
    html: `<div lang="${locale}" dir="${direction}" style="font: 16px/1.7 sans-serif">
<p>${lead}</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">
${code}
</p>
<p>${note}</p>
</div>`,
  };
}
