import {createHash} from 'node:crypto';
import type {Disclosure, Locale} from '@wellness/core';
import type {VisionServer} from './visionAnalyser';

type Wording = Record<Locale, Pick<Disclosure, 'recipient' | 'retention'>>;

const OWN_SERVER: Wording = {
  en: {
    recipient:
      'Only this app’s server, which checks your sign-in first. No other company.',
    retention: 'It is discarded as soon as it is analysed.',
  },
  ar: {
    recipient:
      'خادم هذا التطبيق وحده، بعد التحقق من تسجيل دخولك. لا تصل إلى أي شركة أخرى.',
    retention: 'تُحذف الصورة فور انتهاء تحليلها.',
  },
};

function operatorWording(vision: VisionServer): Wording {
  const {
    recipient,
    retention,
    recipientAr = recipient,
    retentionAr = retention,
  } = vision;
  return {
    en: {recipient, retention},
    ar: {recipient: recipientAr, retention: retentionAr},
  };
}

/** The version follows where photos really go, as well as what users are told. */
export function disclose(
  vision: VisionServer | undefined,
  locale: Locale,
): Omit<Disclosure, 'searchGoesToUsda'> {
  const wording = vision ? operatorWording(vision) : OWN_SERVER;
  const address = vision && new URL(vision.url);
  // A gateway can pass each model's photos to a different company.
  const destination = [address?.origin, address?.pathname, vision?.model];
  const version = createHash('sha256')
    .update(JSON.stringify([destination, wording]))
    .digest('hex')
    .slice(0, 16);
  return {version, ...wording[locale]};
}
