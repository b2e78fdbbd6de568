import { createTransport } from 'nodemailer';
import { ServiceDown } from '../../core/errors';
import { faultCode, isLoopback, PATIENCE } from '../remote';
import { codeMessage } from './message';
import type { CodeSender } from './port';

export function smtpSender({ url, from }: { url: string; from: string }): CodeSender {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    // A code never crosses a network in the clear.
    ...(isLoopback(url) ? { ignoreTLS: true } : { requireTLS: true }),
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return {
    async send(to, code, language) {
      try {
        // As an object, the address is never read as a list of several.
        await transport.sendMail({
          from,
          to: { name: '', address: to.value },
          ...codeMessage(code, language),
        });
      } catch (error) {
        throw new ServiceDown(`The mail server did not take the code (${faultCode(error)})`);
      }
    },
  };
}
