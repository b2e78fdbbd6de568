import { z } from 'zod';
import {
  applicationInput,
  caregiverChanges,
  caregiverRecord,
  payoutAccountChange,
} from '../../schemas/care/applications';
import { endpoint } from '../endpoint';

export const applyAsCaregiver = endpoint({
  method: 'POST',
  path: '/caregiver/application',
  summary: 'Apply to be a caregiver, or apply again after a rejection',
  access: 'member',
  body: applicationInput,
  answer: caregiverRecord,
});

export const getMyCaregiverProfile = endpoint({
  method: 'GET',
  path: '/caregiver/profile',
  summary: 'My caregiver profile; null until I apply',
  access: 'member',
  answer: z.object({ profile: caregiverRecord.nullable() }),
});

export const changeCaregiverProfile = endpoint({
  method: 'PATCH',
  path: '/caregiver/profile',
  summary: 'Change my bio, rate, weekly slots or days off, or pause new requests',
  access: 'member',
  body: caregiverChanges,
  answer: caregiverRecord,
});

export const changePayoutAccount = endpoint({
  method: 'PUT',
  path: '/caregiver/payout-account',
  summary: 'Change where I am paid, with a fresh sign-in code',
  access: 'member',
  body: payoutAccountChange,
  answer: caregiverRecord,
});
