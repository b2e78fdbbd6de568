import { expect, onTestFinished, test, vi } from 'vitest';
import { loggable, ServiceDown } from '../../src/core/errors';
import { senderByKind } from '../../src/libs/codes/byKind';
import { smsGateway } from '../../src/libs/codes/smsGateway';
import { smtpSender } from '../../src/libs/codes/smtp';
import { httpProcessor } from '../../src/libs/payments/httpProcessor';
import { gorushRelay } from '../../src/libs/push/gorush';
import { SECRET, startBridge } from './support/bridge';
import { serveHttp, startMailServer, startSmsGateway } from './support/loopback';

async function started<Server extends { close(): void }>(starting: Promise<Server>) {
  const server = await starting;
  onTestFinished(server.close);
  return server;
}

const PHONE = { kind: 'phone', value: '010-1234-5678' } as const;

test('a Korean code fits the 90 bytes of one SMS, and a refusal by the gateway is an error', async () => {
  const gateway = await started(startSmsGateway());
  await smsGateway(gateway).send(PHONE, '012345', 'ko');
  expect(gateway.codeFor(PHONE.value)).toBe('012345');
  expect(gateway.texts.get(PHONE.value)!.replace(/[가-힣]/g, '..').length).toBeLessThanOrEqual(90);
  await expect(smsGateway({ ...gateway, token: 'wrong' }).send(PHONE, '012345', 'en')).rejects.toThrow(
    ServiceDown,
  );
});

test('with only mail, a phone number is told what to use', async () => {
  await expect(senderByKind({}).send(PHONE, '012345', 'en')).rejects.toThrow(
    'sign in with an e-mail address',
  );
});

test('the processor is not believed unsigned, outside the contract, or too late', async () => {
  const impostor = await started(
    serveHttp((_request, _body, response) => response.end('{"status":"approved","ref":"1"}')),
  );
  await expect(httpProcessor({ url: impostor.url, secret: SECRET }).lookUp('k')).rejects.toThrow(
    'wrong signature',
  );
  const bridge = await started(startBridge());
  bridge.mischief = () => ({ status: 'approved' });
  await expect(httpProcessor({ url: bridge.url, secret: SECRET }).lookUp('k')).rejects.toThrow(
    'outside its contract',
  );
  bridge.mischief = () => new Promise(() => undefined);
  await expect(httpProcessor({ url: bridge.url, secret: SECRET, timeout: 100 }).lookUp('k')).rejects.toThrow(
    'did not answer',
  );
});

test("push follows gorush's format and limit, and finds dead tokens though they come back masked", async () => {
  const errors = {
    t3: 'Requested entity was not found.',
    t4: 'remote error: tls: revoked certificate',
    t120: 'Unregistered',
  };
  const received: any[][] = [];
  const relay = await started(
    serveHttp((request, body, response) => {
      const { notifications } = JSON.parse(body);
      if (request.url !== '/api/push' || notifications.length > 100) return response.writeHead(400).end();
      received.push(notifications);
      const logs = notifications
        .filter(({ tokens }) => errors[tokens[0]])
        .map(({ notif_id, tokens }) => ({
          notif_id,
          type: 'failed-push',
          token: '****',
          error: errors[tokens[0]],
        }));
      return response.end(JSON.stringify({ counts: notifications.length, logs, success: 'ok' }));
    }),
  );
  const messages = Array.from({ length: 150 }, (_, n) => ({
    token: `t${n}`,
    platform: n % 2 ? ('android' as const) : ('ios' as const),
    title: 'Shipped',
    body: 'On its way',
    link: '/orders/1',
  }));
  expect(await gorushRelay({ url: relay.url, iosTopic: 'app.dodam' }).send(messages)).toEqual({
    deadTokens: ['t3', 't120'],
  });
  const [ios, android] = received[0];
  expect(ios).toMatchObject({
    tokens: ['t0'],
    platform: 1,
    topic: 'app.dodam',
    title: 'Shipped',
    message: 'On its way',
  });
  expect(android).toMatchObject({ platform: 2, data: { link: '/orders/1' } });
  expect(android).not.toHaveProperty('topic');
  expect(received.flat()).toHaveLength(150);
});

test("a library's message is logged without the contact, code or token that it quotes", () => {
  const { message } = loggable(
    new Error('No haru@example.com, 010-1234-5678, 123456 or eyJhbGc.eyJzdWI.c2ln here'),
  );
  expect(message).toBe('No … …, … or … here');
});

// 0.0.0.0 reaches the test's own server, and is not a name that is trusted as loopback.
test.each([
  ['offers no TLS', 'smtp', {}, 'ETLS'],
  ['starts TLS with a certificate that nobody vouches for', 'smtp', { disabledCommands: [] }, 'ESOCKET'],
  ['speaks TLS with such a certificate', 'smtps', { secure: true }, 'ESOCKET'],
])('a mail server that %s gets neither the code nor the password', async (_, protocol, options, fault) => {
  const onAuth = vi.fn((_auth, _session, done) => done(null, { user: 'dodam' }));
  const mail = await started(startMailServer({ ...options, onAuth }));
  // A client that distrusts the certificate hangs up, which the server reports.
  mail.server.on('error', () => undefined);
  const url = mail.url.replace('smtp', protocol).replace('127.0.0.1', '0.0.0.0');
  const to = { kind: 'email', value: 'parent@example.com' } as const;
  await expect(smtpSender({ url, from: 'hello@example.com' }).send(to, '123456', 'en')).rejects.toThrow(
    fault,
  );
  expect(onAuth).not.toHaveBeenCalled();
});
