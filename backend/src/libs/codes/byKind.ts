import { contactKindUnserved } from '@dodam/domain/refusals/account';
import type { Contact } from '@dodam/domain/rules/account/contacts';
import type { CodeSender } from './port';

/** An installation may have only one of the two. */
export const senderByKind = (senders: Partial<Record<Contact['kind'], CodeSender>>): CodeSender => ({
  async send(to, code, language) {
    const sender = senders[to.kind];
    if (!sender) throw contactKindUnserved(to.kind);
    await sender.send(to, code, language);
  },
});
