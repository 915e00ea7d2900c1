import {CODE_LIMITS, type Locale} from '@wellness/core';

const WORDS = {
  en: {
    direction: 'ltr',
    subject: 'Your Rifq sign-in code',
    lead: 'Enter this code in Rifq to sign in:',
    note: `It works once, for ${CODE_LIMITS.minutes} minutes. If you did not ask for it, you can ignore this message.`,
  },
  ar: {
    direction: 'rtl',
    subject: 'رمز الدخول إلى رِفق',
    lead: 'هذا رمز الدخول إلى تطبيق رِفق:',
    note: `الرمز صالح لمرة واحدة خلال ${CODE_LIMITS.minutes} دقائق. إن لم يكن الطلب منك، فيمكن تجاهل هذه الرسالة.`,
  },
};

/** Spaces would put the groups in the wrong order in Arabic, and be copied with them. */
const inGroups = (code: string) =>
  code.length === CODE_LIMITS.shortDigits
    ? code
    : code.replace(
        /\d{4}/g,
        '<span style="display: inline-block; margin: 0 6px">$&</span>',
      );

/** The code keeps ASCII digits in both languages, so that phones offer to fill it in. */
export function codeMail(code: string, locale: Locale) {
  const {direction, subject, lead, note} = WORDS[locale];
  return {
    subject,
    text: `${lead}\n\n${code}\n\n${note}\n`,
    html: `<div lang="${locale}" dir="${direction}" style="font: 16px/1.7 sans-serif">
<p>${lead}</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 4px">
<span dir="ltr">${inGroups(code)}</span>
</p>
<p>${note}</p>
</div>`,
  };
}
