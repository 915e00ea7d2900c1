import {idSchema, nameSchema, plainDigits} from '@wellness/core';
import {z} from 'zod';

const NUMBER_HELP =
  'must be an international number with its country code, such as +1 202 555 0123';

/** wa.me takes digits alone, with no plus sign and no leading zeros. */
const whatsAppNumber = z
  .union([z.string(), z.int()], NUMBER_HELP)
  .transform(typed =>
    plainDigits(String(typed))
      .replace(/\(0\)|[\s().\p{Pd}]/gu, '')
      .replace(/^(\+|00)/, ''),
  )
  .pipe(z.string().regex(/^[1-9]\d{7,14}$/, NUMBER_HELP));

const oneLine = nameSchema.transform(text => text.replace(/\s+/g, ' '));

const listedProduct = z.object({
  id: z.preprocess(id => (typeof id === 'number' ? String(id) : id), idSchema),
  nameAr: oneLine,
  nameEn: oneLine,
  priceText: oneLine,
  imageUrl: z
    .string()
    .trim()
    .min(1)
    .refine(
      text => !text.includes('://') || (isHosted(text) && URL.canParse(text)),
      'must be an https:// address, or the path of a picture from this file',
    ),
  waNumber: whatsAppNumber,
});

export const isHosted = (imageUrl: string) => /^https:\/\//i.test(imageUrl);

export const productsFileSchema = z.object({
  products: z.array(listedProduct).superRefine((products, context) => {
    const seen = new Set<string>();
    for (const [index, {id}] of products.entries()) {
      if (seen.has(id))
        context.addIssue({
          code: 'custom',
          path: [index, 'id'],
          message: `"${id}" is used twice`,
        });
      seen.add(id);
    }
  }),
});
