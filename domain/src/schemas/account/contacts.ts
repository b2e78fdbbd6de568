import { z } from 'zod';
import { parseContact, parsePhone } from '../../rules/account/contacts';
import { says } from '../issues';

export const contact = z
  .string()
  .max(254, { abort: true })
  .overwrite((typed) => parseContact(typed)?.value ?? typed)
  .refine(
    parseContact,
    says({
      en: 'Enter a mobile number or an e-mail address.',
      ko: '휴대폰 번호나 이메일 주소를 입력해 주세요.',
    }),
  );

export const phone = z
  .string()
  .max(40, { abort: true })
  .overwrite((typed) => parsePhone(typed) ?? typed)
  .refine(
    parsePhone,
    says({ en: 'Enter a phone number like 010-1234-5678.', ko: '010-1234-5678처럼 입력해 주세요.' }),
  );

/** Digits as a person types them: full-width ones and stray spaces are fine. */
export const typedDigits = z
  .string()
  .max(40, { abort: true })
  .overwrite((typed) => typed.normalize('NFKC').replace(/\s/g, ''));
