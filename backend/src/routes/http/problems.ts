import { STATUS_CODES } from 'node:http';
import {
  invalidState,
  notFound,
  Refusal,
  serverFault,
  tooLarge,
  tooManyRequests,
  unavailable,
  unreadableRequest,
} from '@dodam/domain/refusals/common';
import type { Language } from '@dodam/domain/rules/language';
import { isBadValue, isDatabaseDown, isLostRace, ServiceDown } from '../../core/errors';
import { Reply } from '../route';

const BY_STATUS: Record<number, () => Refusal> = {
  404: notFound,
  413: tooLarge,
  429: tooManyRequests,
  503: unavailable,
};

/** What the caller is told of an error. Nothing of a fault's own message gets out. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseDown(error) || error instanceof ServiceDown) return unavailable();
  if (isLostRace(error)) return invalidState();
  if (isBadValue(error)) return unreadableRequest();
  // Fastify and its plugins mark what they refuse with a status.
  const status = Number((error as { statusCode?: unknown } | null)?.statusCode);
  return (BY_STATUS[status] ?? (status >= 400 && status < 500 ? unreadableRequest : serverFault))();
}

export function problemReply({ status, code, sentence, extra }: Refusal, language: Language): Reply {
  const errors = extra.errors?.map((error) => ({ ...error, detail: error.detail[language] }));
  return new Reply(
    status,
    JSON.stringify({
      ...extra,
      title: STATUS_CODES[status],
      status,
      code,
      detail: sentence[language],
      errors,
    }),
  );
}
