/** The version of each text that a person agrees to. Raise one when its wording changes. */
export const consentVersions = {
  terms: '2027-01',
  privacy: '2027-01',
  health_notes: '2027-01',
  marketing: '2027-01',
} as const;

export type ConsentKind = keyof typeof consentVersions;
