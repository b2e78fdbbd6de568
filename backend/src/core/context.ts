import type { ReportTarget } from '@dodam/domain/rules/account/reports';
import type { UploadPurpose } from '@dodam/domain/rules/account/uploads';
import type { FastifyBaseLogger } from 'fastify';
import type { Cipher } from '../libs/cipher';
import type { CodeSender } from '../libs/codes/port';
import type { FileStore } from '../libs/files/port';
import type { Processor } from '../libs/payments/port';
import type { PushRelay } from '../libs/push/port';
import type { Tokens } from '../libs/tokens';
import type { Upload } from '../models/account/uploads';
import type { Charge } from '../models/money/charges';
import type { Actor } from './access';
import type { Clock } from './clock';
import type { Db } from './database/db';
import type { Writes } from './database/writes';
import type { Settings } from './settings';

export interface Ports {
  processor: Processor;
  codes: CodeSender;
  files: FileStore;
  /** Without a relay, the inbox serves. */
  push?: PushRelay;
}

/** What every service is given. */
export interface Context {
  db: Db;
  clock: Clock;
  ports: Ports;
  cipher: Cipher;
  tokens: Tokens;
  settings: Settings;
  /** What each area does when something happens in an area below it. */
  hooks: Hooks[];
  log: FastifyBaseLogger;
}

/**
 * Told that a charge has ended. It must commit `record` together with its own writes, and is called again
 * if that loses a race.
 */
export type ChargeHandler = (ctx: Context, charge: Charge, record: Writes) => Promise<void>;

/** A post, comment or review, as reports see it. */
export interface ReportedText {
  id: string;
  authorId: string;
  title?: string;
  text: string;
  images: string[];
  hidden: boolean;
  /** A path in the app. */
  link: string;
  setHidden(hidden: boolean): Writes;
}

/** Those of the ids that are texts of this kind. */
export type Reportable = (ctx: Context, ids: string[]) => Promise<ReportedText[]>;

export interface Hooks {
  reportable?: Partial<Record<ReportTarget, Reportable>>;
  chargeEnded?: Partial<Record<Charge['subjectType'], ChargeHandler>>;
  /** Who may see a file besides its uploader. */
  mayViewFile?: Partial<
    Record<UploadPurpose, (ctx: Context, actor: Actor, upload: Upload) => Promise<boolean>>
  >;
  /** The writes are committed with the change. */
  careCardChanged?: (ctx: Context, childId: string) => Promise<Writes>;
  /** Throws a refusal to keep the child. */
  removingChild?: (ctx: Context, childId: string) => Promise<Writes>;
}
