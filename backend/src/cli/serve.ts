import { SECOND } from '@dodam/domain/rules/time';
import { buildApp } from '../app';
import { systemClock } from '../core/clock';
import type { Ports } from '../core/context';
import { openDatabase } from '../core/database/open';
import { senderByKind } from '../libs/codes/byKind';
import { smsGateway } from '../libs/codes/smsGateway';
import { httpProcessor } from '../libs/payments/httpProcessor';
import { gorushRelay } from '../libs/push/gorush';
import { seedNeighborhoods } from '../seeder/starter';
import { claimDatabase } from '../services/account/installation';
import { adoptKey } from '../services/installation/keys';
import { readEnvironment, serveSettings } from './environment';
import { assertKeys } from './keys';
import { builtWebFolder, listen } from './listen';
import { databaseSource, openFiles, type StorageOptions } from './storage';

/** A database that is silent for this long counts as gone. */
const QUERY_TIMEOUT = 30 * SECOND;

export async function serve(options: StorageOptions & { port: number }): Promise<void> {
  const { keyring, mail, sms, processor, push, bucket, host, metricsPort, connections, http } =
    readEnvironment(process.env, serveSettings);
  const ports: Ports = {
    processor: httpProcessor(processor),
    codes: senderByKind({
      email: mail && (await import('../libs/codes/smtp')).smtpSender(mail),
      phone: sms && smsGateway(sms),
    }),
    files: await openFiles(options, bucket),
    push: push && gorushRelay(push),
  };

  const db = await openDatabase(databaseSource(options), { connections, queryTimeout: QUERY_TIMEOUT });
  await claimDatabase(db, 'production');
  await assertKeys(db, keyring);
  await adoptKey(db, keyring);
  await db.driver.exclusively('seed', () => seedNeighborhoods(db));

  const metrics =
    metricsPort === undefined ? undefined : await (await import('./metrics')).serveMetrics(metricsPort);
  const app = await buildApp({
    db,
    clock: systemClock,
    keyring,
    ports,
    settings: {
      ...http,
      limits: true,
      webFolder: builtWebFolder(),
      processorOrigin: new URL(processor.url).origin,
      onAnswer: metrics?.count,
    },
  });
  const port = await listen(app, host, options.port);
  if (!http.business)
    app.ctx.log.warn('The DODAM_BUSINESS_ settings are not set, so the app names no seller');
  if (metrics) console.error(`Metrics are at http://127.0.0.1:${metrics.port}/metrics`);
  console.error(`Dodam is running at http://${host}:${port}`);
}
