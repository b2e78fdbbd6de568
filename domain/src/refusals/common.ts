import type { Localized } from '../rules/language';

/** A request that the product turns down, with a sentence for the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly sentence: Localized,
    /** More members for the problem body. Each `errors[].detail` is localised like the sentence. */
    readonly extra: { errors?: { field?: string; row?: number; detail: Localized }[] } & Record<
      string,
      unknown
    > = {},
  ) {
    super(sentence.en);
  }
}

export const invalidInput = (detail: Localized, field?: string) =>
  new Refusal(400, 'invalid_input', detail, field ? { errors: [{ field, detail }] } : {});

export const unreadableRequest = () =>
  invalidInput({ en: 'We could not read that request.', ko: '요청을 읽을 수 없어요.' });

export const signInNeeded = () =>
  new Refusal(401, 'unauthorized', { en: 'Please sign in again.', ko: '다시 로그인해 주세요.' });

export const operatorsOnly = () =>
  new Refusal(403, 'forbidden', { en: 'Only an operator can do this.', ko: '운영자만 할 수 있어요.' });

export const notFound = () =>
  new Refusal(404, 'not_found', { en: 'We could not find that.', ko: '찾을 수 없어요.' });

export const invalidState = (
  sentence: Localized = {
    en: 'That is not possible now. Refresh to see the latest.',
    ko: '지금은 할 수 없어요. 새로고침해서 최신 상태를 확인해 주세요.',
  },
) => new Refusal(409, 'invalid_state', sentence);

export const limitReached = (sentence: Localized) => new Refusal(409, 'limit_reached', sentence);

export const tooLarge = (
  sentence: Localized = { en: 'That is too large to send.', ko: '용량이 너무 커요.' },
) => new Refusal(413, 'too_large', sentence);

export const keyReused = () =>
  new Refusal(422, 'idempotency_key_reused', {
    en: 'This Idempotency-Key was already used for a different request.',
    ko: '이 Idempotency-Key는 이미 다른 요청에 사용됐어요.',
  });

export const tooManyRequests = () =>
  new Refusal(429, 'too_many_requests', {
    en: 'Too many tries. Please wait a little.',
    ko: '요청이 너무 많아요. 잠시 후 다시 시도해 주세요.',
  });

export const serverFault = () =>
  new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Please try again.',
    ko: '일시적인 문제가 생겼어요. 다시 시도해 주세요.',
  });

export const unavailable = () =>
  new Refusal(503, 'unavailable', {
    en: 'We are busy right now. Please try again in a moment.',
    ko: '지금은 접속이 원활하지 않아요. 잠시 후 다시 시도해 주세요.',
  });

/** The row itself, or the 404 that also hides other people's rows. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw notFound();
  return row;
}
