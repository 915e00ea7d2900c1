import {idSchema, nameSchema} from '@wellness/core';
import {z} from 'zod';
import {whatsAppNumber} from './whatsAppNumber';

/** An id or a price is often written without its quotes. */
const numberAsText = (value: unknown) =>
  Number.isFinite(value) ? String(value) : value;

const oneLine = z.preprocess(
  numberAsText,
  nameSchema.transform(text => text.replace(/\s+/g, ' ')),
);

const listedProduct = z.object({
  id: oneLine.pipe(idSchema),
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
