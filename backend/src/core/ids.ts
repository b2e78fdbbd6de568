import { randomFillSync } from 'node:crypto';
import { v7 } from 'uuid';

const ID_BYTES = 16;
// Asking the system for each id's randomness costs several times the rest of it.
const pool = Buffer.alloc(256 * ID_BYTES);
let used = pool.length;
let msecs = 0;
let seq = 0;

/** Ids rise with time, which keeps indexes compact and breaks ties between rows of one instant. */
export function newId(): string {
  if (used === pool.length) {
    randomFillSync(pool);
    used = 0;
  }
  const random = pool.subarray(used, (used += ID_BYTES));
  const now = Date.now();
  // Each millisecond counts on from a random start, low enough never to wrap.
  seq = now > msecs ? random.readUInt32BE() >>> 2 : seq + 1;
  msecs = Math.max(msecs, now);
  return v7({ random, msecs, seq });
}
