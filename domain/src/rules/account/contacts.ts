const SEPARATORS = /[\s\p{Pd}\p{Cf}.()−]/gu;
const COUNTRY_CODE = /^(?:\+|00)?820?/;
const PHONE = /^(02|050\d|0[13-7]\d)(\d{3,4})(\d{4})$/;
const MOBILE = /^(010-\d{4}|01[16789]-\d{3,4})-/;
const EMAIL = /^[a-z0-9._%+'-]{1,64}@(?:[a-z0-9-]{1,63}\.)+[a-z]{2,24}$/;

/** A Korean phone number in any usual spelling, as `010-1234-5678`. */
export function parsePhone(typed: string): string | undefined {
  const digits = typed.normalize('NFKC').replace(SEPARATORS, '').replace(COUNTRY_CODE, '0');
  const phone = PHONE.exec(digits)?.slice(1).join('-');
  return phone?.startsWith('01') && !MOBILE.test(phone) ? undefined : phone;
}

export interface Contact {
  kind: 'phone' | 'email';
  value: string;
}

/** The one spelling under which an account is kept. A phone must be a mobile, since it receives the code. */
export function parseContact(typed: string): Contact | undefined {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text.includes('@')) return EMAIL.test(text) ? { kind: 'email', value: text } : undefined;
  const phone = parsePhone(text);
  return phone && MOBILE.test(phone) ? { kind: 'phone', value: phone } : undefined;
}
