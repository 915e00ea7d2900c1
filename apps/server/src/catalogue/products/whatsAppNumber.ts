import {plainDigits} from '@wellness/core';
import parseNumber, {
  getExampleNumber,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobiles from 'libphonenumber-js/mobile/examples';
import {z} from 'zod';

const HELP =
  'must be an international number with + and its country code, such as +1 202 555 0123';
// With no plus sign, a number this short could be a local one whose first digits pass for a country code.
const LONGEST_LOCAL_DIGITS = 10;

const hasMobileLength = (phone: PhoneNumber) =>
  phone
    .getPossibleCountries()
    .some(
      country =>
        getExampleNumber(country, mobiles)?.nationalNumber.length ===
        phone.nationalNumber.length,
    );

function internationalDigits(typed: string): string | undefined {
  const text = plainDigits(typed).replace(/[\s().\p{Pd}]/gu, '');
  const [, prefix, digits] = /^(\+?00|\+)?(\d+)$/.exec(text) ?? [];
  if (!digits || (!prefix && digits.length <= LONGEST_LOCAL_DIGITS))
    return undefined;
  const parsed = parseNumber(`+${digits}`);
  // A range of mobile numbers may be newer than the library's list.
  return parsed && (parsed.isValid() || hasMobileLength(parsed))
    ? parsed.number.slice(1)
    : undefined;
}

/** Gives the digits alone, as wa.me takes them. */
export const whatsAppNumber = z
  .union([z.string(), z.int()], HELP)
  .transform(typed => internationalDigits(String(typed)))
  .pipe(z.string(HELP));
