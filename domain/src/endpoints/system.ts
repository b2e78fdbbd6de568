import { z } from 'zod';
import { done, instant } from '../schemas/common';
import { endpoint } from './endpoint';

/** Every answer carries the server's clock in this header, as ISO 8601. */
export const SERVER_TIME_HEADER = 'x-server-time';

const sampleAccount = z.object({ kind: z.enum(['parent', 'caregiver', 'operator']), contact: z.string() });

/** What Korean law has an online seller show. */
const business = z.object({
  name: z.string(),
  representative: z.string(),
  registrationNumber: z.string().describe('사업자등록번호'),
  mailOrderNumber: z.string().describe('통신판매업 신고번호'),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  privacyOfficer: z.string(),
});
export type Business = z.input<typeof business>;

const serviceInfo = z.object({
  /** Null in the demo, and until the operator has set it. */
  business: business.nullable(),
  /** Null in production. `code` is null when codes are random. */
  demo: z
    .object({ code: z.string().nullable(), canMoveClock: z.boolean(), accounts: z.array(sampleAccount) })
    .nullable(),
});
export type ServiceInfo = z.input<typeof serviceInfo>;

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once the server is ready',
  access: 'guest',
  answer: done,
});

export const getServiceInfo = endpoint({
  method: 'GET',
  path: '/info',
  summary: 'What the app must know about this installation',
  access: 'guest',
  answer: serviceInfo,
});

export const moveClock = endpoint({
  method: 'POST',
  path: '/dev/clock',
  summary: 'Demo only: move the clock forward and run what is due',
  access: 'guest',
  body: z.object({ now: instant }),
  answer: z.object({ now: instant }),
});

export const getAudit = endpoint({
  method: 'GET',
  path: '/admin/audit',
  summary: 'Check every invariant',
  access: 'admin',
  answer: z.object({ problems: z.array(z.string()) }),
});
