import { z } from 'zod';
import { MAX_CHILDREN_PER_BOOKING } from '../../rules/care/matching';
import { careCard } from '../account/children';
import { fileUrl, id, instant, optionalText, text } from '../common';
import { says } from '../issues';
import { booking } from './bookings';

/** All that is needed at the door and in an emergency, in one answer that a phone can keep until `sharedUntil`. */
export const careSheet = booking.pick({ address: true, parentPhone: true, caregiverPhone: true }).extend({
  bookingId: z.string(),
  sharedUntil: instant,
  children: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      ageMonths: z.number().nullable(),
      card: careCard,
      readVersion: z.number().nullable().describe('The version that the caregiver confirmed'),
      readAt: instant.nullable(),
    }),
  ),
});
export type CareSheet = z.input<typeof careSheet>;

const counter = z.int().min(0).max(1_000_000_000);

export const cardsReadInput = z.object({
  cards: z
    .array(z.object({ childId: id, version: counter }))
    .min(1)
    .max(MAX_CHILDREN_PER_BOOKING),
});

/** Polled while a booking is on screen. */
export const bookingPulse = z.object({
  revision: z.number().describe('When it rises, fetch the booking, its care log and its care sheet again'),
  messageCount: z.number().describe('When it rises, fetch the messages again'),
  unreadMessages: z.number(),
});

export const messageInput = z.object({ body: text(1000) });

export const message = z.object({
  id: z.string(),
  bookingId: z.string(),
  number: z.number().describe('1 for the first message of a booking'),
  senderId: z.string(),
  body: z.string(),
  createdAt: instant,
});
export type Message = z.input<typeof message>;

export const messagesReadInput = z.object({
  upTo: counter.optional().describe("The last message's number; all, when left out"),
});

export const logKinds = ['meal', 'nap', 'diaper', 'play', 'note'] as const;
export type LogKind = (typeof logKinds)[number];

export const logInput = z
  .object({
    kind: z.enum(logKinds),
    note: optionalText(500).default(''),
    photoUrl: fileUrl.nullish().describe('An upload with the purpose "care_log"'),
  })
  .refine(
    ({ kind, note, photoUrl }) => kind !== 'note' || !!note || !!photoUrl,
    says({ en: 'Add a note or a photo.', ko: '메모나 사진을 추가해 주세요.' }, 'note'),
  );

export const logEntry = z.object({
  id: z.string(),
  bookingId: z.string(),
  kind: z.enum(logKinds),
  note: z.string(),
  photoUrl: z.string().nullable(),
  createdAt: instant,
});
export type LogEntry = z.input<typeof logEntry>;
