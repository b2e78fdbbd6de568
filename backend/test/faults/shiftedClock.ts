// Loaded into `dodam serve` by the fault run alone, so that weeks can pass in minutes.
import { readFileSync } from 'node:fs';
import { systemClock } from '../../src/core/clock';

let offset = 0;
let readAt = 0;

systemClock.now = () => {
  if (Date.now() - readAt > 20) {
    readAt = Date.now();
    offset = Number(readFileSync(process.env.CLOCK_OFFSET_FILE!, 'utf8'));
  }
  return new Date(Date.now() + offset);
};
