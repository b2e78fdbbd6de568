/** `review` is a review of a caregiver. */
export const reportTargets = ['post', 'comment', 'review', 'product_review', 'user'] as const;
export type ReportTarget = (typeof reportTargets)[number];

export const reportStatuses = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof reportStatuses)[number];

/** Open reports by this many people, the author not counted, hide a text until an operator decides. */
export const REPORTERS_TO_HIDE = 3;

export const MAX_REASON = 500;
