import type { Contact } from '@dodam/domain/rules/account/contacts';
import type { Language } from '@dodam/domain/rules/language';

export interface CodeSender {
  send(to: Contact, code: string, language: Language): Promise<void>;
}
