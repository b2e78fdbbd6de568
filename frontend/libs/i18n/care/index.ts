import { catalogue } from '../catalogue';
import { en as bookingEn } from './booking/en';
import { ko as bookingKo } from './booking/ko';
import { en as findingEn } from './finding/en';
import { ko as findingKo } from './finding/ko';
import { en as sessionEn } from './session/en';
import { ko as sessionKo } from './session/ko';

/** Search, a caregiver's profile and the request. */
export const useFindingText = catalogue({ en: findingEn, ko: findingKo });

/** A booking's states, moves and money. */
export const useBookingText = catalogue({ en: bookingEn, ko: bookingKo });

/** Messages, the care log and the care card. */
export const useSessionText = catalogue({ en: sessionEn, ko: sessionKo });
