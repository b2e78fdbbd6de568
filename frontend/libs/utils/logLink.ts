import type { LogEntry } from '@dodam/domain/schemas/admin/desk';

const SCREENS: [action: RegExp, path: string][] = [
  [/\/admin\/products\/\{/, '/admin/product?id='],
  [/\/admin\/orders\/\{/, '/admin/orders/'],
  [/\/admin\/bookings\/\{|^view booking_contacts$/, '/admin/bookings/'],
  [/\/admin\/caregivers\/\{|^view (caregiver_record|id_document|certificate)$/, '/admin/caregivers/'],
];

/** The screen of what a log entry is about, if that has one. */
export function logLink({ action, targetId }: Pick<LogEntry, 'action' | 'targetId'>): string | undefined {
  const path = SCREENS.find(([pattern]) => pattern.test(action))?.[1];
  return path && targetId ? path + targetId : undefined;
}
