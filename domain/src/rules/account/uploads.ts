export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 50_000_000;

/** Pictures are served in these widths: `?w=` picks one, and the largest is the default. */
export const PICTURE_WIDTHS = [160, 400, 800, 1600] as const;
export const FULL_WIDTH = Math.max(...PICTURE_WIDTHS);

export const pictureWidthFor = (pixels: number): number =>
  PICTURE_WIDTHS.find((width) => width >= pixels) ?? FULL_WIDTH;

interface PurposeRule {
  /** A document may also be a PDF. */
  document?: true;
  encrypted?: true;
  /** Only operators upload these, and anyone may see them. */
  public?: true;
}

const rules = {
  product: { public: true },
  post: {},
  product_review: {},
  return: {},
  profile: {},
  care_log: { encrypted: true },
  id_document: { document: true, encrypted: true },
  certificate: { document: true, encrypted: true },
} satisfies Record<string, PurposeRule>;

export type UploadPurpose = keyof typeof rules;
export const purposeRules: Record<UploadPurpose, PurposeRule> = rules;
export const uploadPurposes = Object.keys(rules) as [UploadPurpose, ...UploadPurpose[]];
