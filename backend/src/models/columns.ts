import { text, timestamp } from 'drizzle-orm/pg-core';
import type { Sealed } from '../libs/cipher';

/** Milliseconds, like `Date`, so that a cursor holds a row's exact time. No column defaults to `now()`. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Text from `cipher.seal`. Name the column `sealed…`, which is how a change of keys finds it. */
export const sealed = <Value>() => text().$type<Sealed<Value>>();
