import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export async function serveHttp(
  handle: (request: IncomingMessage, body: string, response: ServerResponse) => unknown,
) {
  const server = createServer((request, response) => {
    text(request).then(
      (body) => handle(request, body, response),
      () => response.destroy(),
    );
  });
  server.keepAliveTimeout = 120_000;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}

const codeIn = (message?: string) => /\b\d{6}\b/.exec(message ?? '')![0];

export async function startSmsGateway() {
  const token = 'sms-token';
  const texts = new Map<string, string>();
  const server = await serveHttp((request, body, response) => {
    if (request.headers.authorization !== `Bearer ${token}`) return response.writeHead(401).end();
    texts.set(JSON.parse(body).to, JSON.parse(body).text);
    return response.writeHead(204).end();
  });
  return { ...server, token, texts, codeFor: (phone: string) => codeIn(texts.get(phone)) };
}

/** A real SMTP server, which wants a password and knows no mailbox named `nobody`. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const mails = new Map<string, string>();
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const body = (await text(stream)).split('\r\n\r\n')[1];
      for (const { address } of envelope.rcptTo) mails.set(address, body);
      done();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://dodam:p%40ss%20word@127.0.0.1:${server.server.address().port}`,
    server,
    codeFor: (address: string) => codeIn(mails.get(address)),
    close: () => server.close(),
  };
}

/** Tries until `check` gives something, with the patience that a busy machine needs. */
export async function until<Value>(what: string, check: () => Value | Promise<Value>, patience = 110_000) {
  for (const deadline = Date.now() + patience; Date.now() < deadline; await sleep(50)) {
    const value = await check();
    if (value) return value as NonNullable<Value>;
  }
  throw new Error(`Gave up waiting for ${what}`);
}
