import { codeCheck, codeRequest, refreshInput, signedIn } from '../../schemas/account/users';
import { done } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/otp/request',
  summary: 'Send a sign-in code',
  access: 'guest',
  body: codeRequest,
  answer: done,
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/otp/verify',
  summary: 'Sign in with a code, making the account the first time',
  access: 'guest',
  body: codeCheck,
  answer: signedIn,
});

export const refreshTokens = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Trade a refresh token for new tokens',
  access: 'guest',
  body: refreshInput,
  answer: signedIn,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this sign-in and forget its push token',
  access: 'member',
  answer: done,
});
