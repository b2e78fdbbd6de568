import { z } from 'zod';
import { optionalText, text } from '../common';
import { says } from '../issues';
import { phone, typedDigits } from './contacts';

export const addressInput = z.object({
  recipient: text(30),
  phone,
  line1: text(120),
  line2: optionalText(80).default(''),
  postcode: typedDigits.refine(
    (code) => /^\d{5}$/.test(code),
    says({ en: 'A postcode has five digits.', ko: '우편번호 5자리를 입력해 주세요.' }),
  ),
  isDefault: z.boolean().optional(),
});

/** What an order or a booking keeps, so that later edits leave it alone. */
export const addressSnapshot = z.object({
  recipient: z.string(),
  phone: z.string(),
  line1: z.string(),
  line2: z.string(),
  postcode: z.string(),
});
export type AddressSnapshot = z.output<typeof addressSnapshot>;

export const address = addressSnapshot.extend({ id: z.string(), userId: z.string(), isDefault: z.boolean() });
export type Address = z.input<typeof address>;
