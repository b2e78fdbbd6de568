import Toast from 'react-native-toast-message';
import { errorSentence, hasCode } from '@/libs/api/errors';

/** A short confirmation that something was done. */
export const toast = (sentence: string): void =>
  Toast.show({ type: 'success', text1: sentence, visibilityTime: 2500 });

/** For something that was tried and did not work. */
export const toastSetback = (sentence: string): void =>
  Toast.show({ type: 'error', text1: sentence, visibilityTime: 5000 });

/** For a failure that has no place of its own on the screen. */
export function toastFailure(error: unknown): void {
  if (!hasCode(error, 'signed_out')) toastSetback(errorSentence(error));
}
