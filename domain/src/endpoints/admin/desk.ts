import { report } from '../../schemas/account/reports';
import {
  deskSummary,
  logEntry,
  logQuery,
  memberStanding,
  queuedReport,
  reportQueueQuery,
  suspensionInput,
} from '../../schemas/admin/desk';
import { page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const getDeskSummary = endpoint({
  method: 'GET',
  path: '/admin/summary',
  summary: "What is waiting for an operator, and today's sales",
  access: 'admin',
  answer: deskSummary,
});

export const listReports = endpoint({
  method: 'GET',
  path: '/admin/reports',
  summary: 'Reports with what they are about, newest first; the open ones by default',
  access: 'admin',
  query: reportQueueQuery,
  answer: page(queuedReport),
});

export const actionReport = endpoint({
  method: 'POST',
  path: '/admin/reports/{id}/action',
  summary: 'Remove the reported text, or suspend the reported member. Closes every open report of it',
  access: 'admin',
  answer: report,
});

export const dismissReport = endpoint({
  method: 'POST',
  path: '/admin/reports/{id}/dismiss',
  summary: 'Dismiss every open report of the same text or member, and show a hidden text again',
  access: 'admin',
  answer: report,
});

export const listSuspendedMembers = endpoint({
  method: 'GET',
  path: '/admin/members/suspended',
  summary: 'Suspended members, latest first',
  access: 'admin',
  query: pageQuery,
  answer: page(memberStanding),
});

export const suspendMember = endpoint({
  method: 'POST',
  path: '/admin/members/{userId}/suspend',
  summary: 'Stop a member from posting and booking, and suspend them as a caregiver',
  access: 'admin',
  body: suspensionInput,
  answer: memberStanding,
});

export const reinstateMember = endpoint({
  method: 'POST',
  path: '/admin/members/{userId}/reinstate',
  summary: 'Lift a suspension. A caregiver must be approved again as well',
  access: 'admin',
  answer: memberStanding,
});

export const listOperatorLog = endpoint({
  method: 'GET',
  path: '/admin/log',
  summary: 'What operators changed and which private data they saw, latest first',
  access: 'admin',
  query: logQuery,
  answer: page(logEntry),
});
