import type { CaregiverRecord } from '@dodam/domain/schemas/care/applications';

/** What the rate field starts at, and the rate of the example that newcomers see. */
export const SUGGESTED_RATE = 15_000;

/** The fields that the application and the profile editor share. */
export const offerOf = (profile: CaregiverRecord | null) => ({
  photoUrl: profile?.photoUrl ?? null,
  bio: profile?.bio ?? '',
  hourlyRate: profile?.hourlyRate ?? SUGGESTED_RATE,
  phone: profile?.phone ?? null,
  minAgeMonths: profile?.minAgeMonths ?? 0,
  maxAgeMonths: profile?.maxAgeMonths ?? null,
  maxChildren: profile?.maxChildren ?? null,
});

export type OfferValues = ReturnType<typeof offerOf>;
