import { SECRET, startBridge } from './bridge';
import { startMailServer, startSmsGateway } from './loopback';

export const KEY = 'a-first-key-for-tests-only-0123456789abcdef';

/** Every party that `dodam serve` needs, and the settings that point at them. */
export async function startOutside() {
  const [bridge, mail, sms] = await Promise.all([startBridge(), startMailServer(), startSmsGateway()]);
  return {
    bridge,
    mail,
    sms,
    env: {
      DODAM_KEYS: KEY,
      DODAM_SMTP_URL: mail.url,
      DODAM_MAIL_FROM: 'Dodam <hello@example.com>',
      DODAM_SMS_URL: sms.url,
      DODAM_SMS_TOKEN: sms.token,
      DODAM_PROCESSOR_URL: bridge.url,
      DODAM_PROCESSOR_SECRET: SECRET,
    },
    close: () => [bridge, mail, sms].forEach((party) => party.close()),
  };
}

export type Outside = Awaited<ReturnType<typeof startOutside>>;
