import type { core } from 'zod';
import type { Localized } from '../rules/language';
import { groupDigits } from '../rules/won';

export const REQUIRED: Localized = { en: 'This is required.', ko: '필수 항목이에요.' };
const NOT_VALID: Localized = { en: 'This is not a valid value.', ko: '올바른 값이 아니에요.' };

/** Options for `refine`, so that its complaint reaches the person in their language. */
export const says = (sentence: Localized, field?: string) => ({
  message: sentence.en,
  params: { sentence },
  ...(field && { path: [field] }),
});

function describeBound(origin: string, bound: number | bigint, upper: boolean): Localized {
  const n = groupDigits(Number(bound));
  const most = upper ? 'at most' : 'at least';
  if (origin === 'string') {
    return { en: `Use ${most} ${n} characters.`, ko: `${n}자 ${upper ? '이하로' : '이상'} 입력해 주세요.` };
  }
  if (origin === 'array') {
    return { en: `Choose ${most} ${n}.`, ko: `${n}개 ${upper ? '이하로' : '이상'} 골라 주세요.` };
  }
  return { en: `Enter ${most} ${n}.`, ko: `${n} ${upper ? '이하로' : '이상으로'} 입력해 주세요.` };
}

export const atMostCharacters = (max: number) => describeBound('string', max, true);

/** The sentence for a schema's complaint, the same beside a field and in the server's refusal. */
export function describeIssue(issue: core.$ZodIssue | core.$ZodRawIssue): Localized {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.sentence as Localized | undefined) ?? NOT_VALID;
    case 'too_big':
      return describeBound(issue.origin, issue.maximum, true);
    case 'too_small':
      return describeBound(issue.origin, issue.minimum, false);
    case 'invalid_type':
      if (issue.input == null) return REQUIRED;
      return issue.expected === 'int'
        ? { en: 'Enter a whole number.', ko: '정수로 입력해 주세요.' }
        : NOT_VALID;
    default:
      return NOT_VALID;
  }
}
