export const MAX_TITLE = 80;
export const MAX_BODY = 5000;
export const MAX_POST_PHOTOS = 5;
export const MAX_COMMENT = 1000;

/** With its markup. A longer body is refused unread. */
export const MAX_BODY_HTML = 200_000;
