import { z } from 'zod';
import { instant, text } from '../common';
import { contact, typedDigits } from './contacts';
import { neighborhood, neighborhoodId } from './neighborhoods';

export const stages = ['pregnant', 'newborn', 'toddler', 'child'] as const;
export const stage = z.enum(stages);
export type Stage = z.output<typeof stage>;

export const role = z.enum(['parent', 'caregiver', 'admin']);
export type Role = z.output<typeof role>;

/** `stage` and the neighborhood are null, and the nickname is empty, until Profile setup is done. */
export const user = z.object({
  id: z.string(),
  authId: z.string().describe('The phone number or e-mail address that signs in'),
  nickname: z.string(),
  role,
  stage: stage.nullable(),
  neighborhoodId: z.string().nullable(),
  neighborhood: neighborhood.nullable(),
  neighborhoodLockedUntil: instant.nullable(),
  suspended: z.boolean(),
  createdAt: instant,
  deletedAt: instant.nullable(),
});
export type User = z.input<typeof user>;

export const profileInput = z.object({
  nickname: text(20),
  stage,
  neighborhoodId,
  acceptTerms: z.boolean().optional().describe('Must be true the first time'),
  acceptMarketing: z.boolean().optional(),
});

export const codeRequest = z.object({ contact });
export const codeCheck = z.object({ contact, code: typedDigits });
export const refreshInput = z.object({ refreshToken: z.string().max(600) });

export const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type SignedIn = z.input<typeof signedIn>;

export const blockedMember = z.object({ userId: z.string(), nickname: z.string(), createdAt: instant });
