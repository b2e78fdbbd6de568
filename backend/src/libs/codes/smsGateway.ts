import { callRemote } from '../remote';
import { codeMessage } from './message';
import type { CodeSender } from './port';

export function smsGateway({ url, token }: { url: string; token: string }): CodeSender {
  return {
    async send(to, code, language) {
      await callRemote('The SMS gateway', url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to: to.value, text: codeMessage(code, language).text }),
      });
    },
  };
}
