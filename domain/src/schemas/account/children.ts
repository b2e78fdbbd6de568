import { z } from 'zod';
import { allergens } from '../../rules/account/allergens';
import { instant, optionalText, plainDate, text } from '../common';
import { says } from '../issues';
import { phone } from './contacts';

export const allergen = z.enum(allergens);

const childDate = plainDate
  .refine(
    (date) => date >= '2000' && date < '2100',
    says({ en: 'Check the year.', ko: '연도를 확인해 주세요.' }),
  )
  .nullish();

export const childInput = z.object({
  name: optionalText(20).default(''),
  birthDate: childDate,
  dueDate: childDate,
});

export const child = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  birthDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  allergens: z.array(allergen).describe('From the care card'),
  hasCareCard: z.boolean(),
});
export type Child = z.input<typeof child>;

export const careCardInput = z.object({
  allergens: z.array(allergen).max(allergens.length).default([]),
  allergyNotes: optionalText(500).default(''),
  medicine: optionalText(500).default(''),
  routine: optionalText(1000).default(''),
  comfort: optionalText(500).default(''),
  emergencyContact: z
    .object({ name: text(30), phone })
    .nullable()
    .default(null),
  acceptHealthNotes: z
    .boolean()
    .optional()
    .describe('Must be true the first time that health notes are entered'),
});

export const careCardContent = z.object({
  allergens: z.array(allergen),
  allergyNotes: z.string(),
  medicine: z.string(),
  routine: z.string(),
  comfort: z.string(),
  emergencyContact: z.object({ name: z.string(), phone: z.string() }).nullable(),
});
export type CareCardContent = z.output<typeof careCardContent>;

export const careCard = careCardContent.extend({
  childId: z.string(),
  version: z.number().describe('0 while nothing was entered; rises with each change'),
  updatedAt: instant.nullable(),
});
export type CareCard = z.input<typeof careCard>;
