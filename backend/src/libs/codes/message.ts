import type { Language } from '@dodam/domain/rules/language';

/** The text fits one SMS in both languages. */
export const codeMessage = (code: string, language: Language) =>
  ({
    en: {
      subject: 'Your Dodam code',
      text: `[Dodam] Your code is ${code}. It works for 5 minutes. Never share it.`,
    },
    ko: {
      subject: '도담 인증번호',
      text: `[도담] 인증번호 ${code} (5분 유효) 다른 사람에게 알려주지 마세요.`,
    },
  })[language];
