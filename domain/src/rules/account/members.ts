import type { Localized } from '../language';

/** The name of anyone who has deleted their account. */
export const FORMER_MEMBER: Localized = { en: 'Former member', ko: '탈퇴한 회원' };
