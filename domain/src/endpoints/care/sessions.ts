import {
  bookingPulse,
  cardsReadInput,
  careSheet,
  logEntry,
  logInput,
  message,
  messageInput,
  messagesReadInput,
} from '../../schemas/care/sessions';
import { done, page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const getBookingPulse = endpoint({
  method: 'GET',
  path: '/bookings/{id}/pulse',
  summary: 'Whether anything in a booking has changed; cheap enough to poll',
  access: 'member',
  answer: bookingPulse,
});

export const getCareSheet = endpoint({
  method: 'GET',
  path: '/bookings/{id}/care-sheet',
  summary: 'The address, phone numbers and care cards, while they are shared',
  access: 'member',
  answer: careSheet,
});

export const confirmCardsRead = endpoint({
  method: 'POST',
  path: '/bookings/{id}/care-sheet/read',
  summary: 'Confirm having read these versions of the care cards',
  access: 'member',
  body: cardsReadInput,
  answer: careSheet,
});

export const listMessages = endpoint({
  method: 'GET',
  path: '/bookings/{id}/messages',
  summary: "A booking's messages, newest first",
  access: 'member',
  query: pageQuery,
  answer: page(message),
});

export const sendMessage = endpoint({
  method: 'POST',
  path: '/bookings/{id}/messages',
  summary: 'Write to the other side',
  access: 'member',
  body: messageInput,
  answer: message,
});

export const markMessagesRead = endpoint({
  method: 'POST',
  path: '/bookings/{id}/messages/read',
  summary: 'Mark messages as read',
  access: 'member',
  body: messagesReadInput,
  answer: bookingPulse,
});

export const listLogEntries = endpoint({
  method: 'GET',
  path: '/bookings/{id}/log',
  summary: 'The care log, newest first',
  access: 'member',
  query: pageQuery,
  answer: page(logEntry),
});

export const addLogEntry = endpoint({
  method: 'POST',
  path: '/bookings/{id}/log',
  summary: 'Add to the care log during the session',
  access: 'member',
  body: logInput,
  answer: logEntry,
});

export const removeLogEntry = endpoint({
  method: 'DELETE',
  path: '/bookings/{id}/log/{entryId}',
  summary: 'Take back a log entry during the session',
  access: 'member',
  answer: done,
});
