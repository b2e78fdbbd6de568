import { koreanDate, type Instant } from '../rules/time';
import { invalidInput, invalidState, limitReached, Refusal, tooLarge } from './common';

export const codeIncorrect = () =>
  new Refusal(400, 'code_incorrect', {
    en: 'Code incorrect or expired',
    ko: '인증번호가 틀렸거나 만료됐어요',
  });

export const profileNeeded = () =>
  new Refusal(409, 'profile_needed', {
    en: 'Finish setting up your profile first.',
    ko: '먼저 프로필 설정을 마쳐 주세요.',
  });

export const suspended = () =>
  new Refusal(403, 'suspended', {
    en: 'Your account is suspended, so you cannot post or book.',
    ko: '이용이 정지된 계정이라 글쓰기와 돌봄 예약을 할 수 없어요.',
  });

export const termsNeeded = () =>
  invalidInput(
    {
      en: 'Please agree to the terms and the privacy policy.',
      ko: '이용약관과 개인정보 처리방침에 동의해 주세요.',
    },
    'acceptTerms',
  );

export const healthConsentNeeded = () =>
  invalidInput(
    { en: 'Please agree to our keeping these health notes.', ko: '아이의 건강 정보 보관에 동의해 주세요.' },
    'acceptHealthNotes',
  );

export const unknownNeighborhood = () =>
  invalidInput(
    { en: 'Choose a neighborhood from the list.', ko: '목록에서 동네를 골라 주세요.' },
    'neighborhoodId',
  );

export const movedTooRecently = (next: Instant) =>
  invalidState({
    en: `You can change your neighborhood once in 30 days, next on ${koreanDate(next)}.`,
    ko: `동네는 30일에 한 번 바꿀 수 있어요. ${koreanDate(next)}부터 가능해요.`,
  });

export const birthDateAhead = () =>
  invalidInput(
    {
      en: 'A birth date cannot be in the future. Enter a due date instead.',
      ko: '생일은 미래 날짜일 수 없어요. 출산 예정일로 입력해 주세요.',
    },
    'birthDate',
  );

export const tooManyChildren = (max: number) =>
  limitReached({ en: `You can add up to ${max} children.`, ko: `아이는 ${max}명까지 등록할 수 있어요.` });

export const tooManyAddresses = (max: number) =>
  limitReached({ en: `You can save up to ${max} addresses.`, ko: `주소는 ${max}개까지 저장할 수 있어요.` });

export const cannotBlockSelf = () =>
  invalidInput({ en: 'You cannot block yourself.', ko: '나 자신은 차단할 수 없어요.' });

export const fileMissing = () =>
  invalidInput(
    { en: 'Attach a file in the field "file".', ko: '"file" 필드에 파일을 첨부해 주세요.' },
    'file',
  );

export const fileTooLarge = (bytes: number) =>
  tooLarge({
    en: `A file can be up to ${bytes / 2 ** 20} MB.`,
    ko: `파일은 ${bytes / 2 ** 20}MB까지 올릴 수 있어요.`,
  });

export const pictureTooLarge = (pixels: number) =>
  tooLarge({
    en: `A picture can have up to ${pixels / 1e6} megapixels.`,
    ko: `사진은 ${pixels / 1e4}만 화소까지 올릴 수 있어요.`,
  });

export const fileUnreadable = (pdfAllowed: boolean) =>
  invalidInput(
    {
      en: `We could not read that file. Use a JPEG, PNG or WebP picture${pdfAllowed ? ', or a PDF' : ''}.`,
      ko: `파일을 읽을 수 없어요. JPEG, PNG, WebP${pdfAllowed ? ', PDF' : ''} 파일을 올려 주세요.`,
    },
    'file',
  );

export const notOwnUpload = (field: string) =>
  invalidInput(
    {
      en: 'That file is not available. Please upload it again.',
      ko: '사용할 수 없는 파일이에요. 다시 올려 주세요.',
    },
    field,
  );

export const contactKindUnserved = (kind: 'phone' | 'email') =>
  invalidInput(
    kind === 'phone'
      ? { en: 'Please sign in with an e-mail address.', ko: '이메일 주소로 로그인해 주세요.' }
      : { en: 'Please sign in with a phone number.', ko: '휴대폰 번호로 로그인해 주세요.' },
    'contact',
  );

export const cannotReportSelf = () =>
  invalidInput({ en: 'You cannot report yourself.', ko: '나 자신은 신고할 수 없어요.' }, 'targetId');

export const cannotSuspendOperator = () =>
  invalidState({ en: 'An operator cannot be suspended.', ko: '운영자는 정지할 수 없어요.' });

export const applicationChanged = () =>
  invalidState({
    en: 'This application was sent again since you opened it. Check the new one.',
    ko: '확인하는 사이에 신청서가 다시 제출됐어요. 새 신청서를 확인해 주세요.',
  });

export const reinstateFirst = () =>
  invalidState({
    en: 'This member is suspended. Reinstate them first.',
    ko: '정지된 회원이에요. 먼저 정지를 풀어 주세요.',
  });
