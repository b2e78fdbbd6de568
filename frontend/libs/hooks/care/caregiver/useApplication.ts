import { applyAsCaregiver } from '@dodam/domain/endpoints/care/applications';
import {
  applicationInput,
  MAX_CERTIFICATES,
  type CaregiverRecord,
} from '@dodam/domain/schemas/care/applications';
import { useEffect, useEffectEvent, useState } from 'react';
import { call } from '@/libs/api/client';
import { useApiForm } from '../../useApiForm';
import { useUploads } from '../../useUploads';
import { offerOf } from './offer';
import { eraseDraft, saveDraft, type ApplicationDraft, type ApplicationValues } from './useApplicationDraft';
import { showProfile } from './useMyCaregiver';

const STEPS = [
  { name: 'identity', fields: ['legalName', 'idDocUrl', 'certUrls'] },
  { name: 'about', fields: ['photoUrl', 'bio', 'hourlyRate', 'phone'] },
  { name: 'hours', fields: ['slots'] },
  { name: 'payout', fields: ['payoutAccount'] },
] as const;

const schema = applicationInput.extend({ idDocUrl: applicationInput.shape.idDocUrl.min(1) });

const valuesOf = (profile: CaregiverRecord | null): ApplicationValues => ({
  ...offerOf(profile),
  legalName: profile?.legalName ?? '',
  idDocUrl: profile?.idDocUrl ?? '',
  certUrls: profile?.certUrls ?? [],
  slots: profile?.slots ?? [],
  payoutAccount: {
    bank: profile?.payoutAccount.bank ?? '',
    number: '',
    holder: profile?.accountHolder ?? '',
  },
});

const listOf = (url: string | null | undefined) => (url ? [url] : []);

export type Application = ReturnType<typeof useApplication>;

/** The application's form, files and step. Every change is saved as a draft. */
export function useApplication(
  profile: CaregiverRecord | null,
  draft: ApplicationDraft | null,
  onSent: () => void,
) {
  const start = draft?.values ?? valuesOf(profile);
  const form = useApiForm(schema, start);
  const [step, setStep] = useState(draft?.step ?? 0);
  const [triedEarly, setTriedEarly] = useState(false);
  const { name, fields } = STEPS[step] ?? STEPS[0];

  const id = useUploads({
    purpose: 'id_document',
    max: 1,
    initial: listOf(start.idDocUrl),
    onChange: ([url = '']) => form.setValue('idDocUrl', url),
  });
  const certificates = useUploads({
    purpose: 'certificate',
    max: MAX_CERTIFICATES,
    initial: start.certUrls,
    onChange: (urls) => form.setValue('certUrls', urls),
  });
  const photo = useUploads({
    purpose: 'profile',
    max: 1,
    initial: listOf(start.photoUrl),
    onChange: ([url = null]) => form.setValue('photoUrl', url),
  });
  const filesReady = name === 'identity' ? id.ready && certificates.ready : photo.ready;

  const keep = (at: number) => void saveDraft(profile, { step: at, values: form.getValues() });
  const onChange = useEffectEvent(() => {
    keep(step);
    const wrong = fields.filter((field) => form.getFieldState(field).invalid);
    if (wrong.length > 0) void form.trigger(wrong);
  });
  const { subscribe } = form;
  useEffect(() => subscribe({ formState: { values: true }, callback: () => onChange() }), [subscribe]);

  function goTo(next: number) {
    setStep(next);
    setTriedEarly(false);
    keep(next);
  }

  async function next() {
    setTriedEarly(!filesReady);
    if (!filesReady || !(await form.trigger(fields, { shouldFocus: true }))) return;
    if (!form.getValues('payoutAccount.holder'))
      form.setValue('payoutAccount.holder', form.getValues('legalName'));
    goTo(step + 1);
  }

  const send = form.submit(async (body) => {
    const sent = await call(applyAsCaregiver, { body });
    await eraseDraft();
    onSent();
    showProfile(sent);
  });

  async function submit() {
    await send();
    // A complaint about an earlier step's field would otherwise be out of sight.
    const wrong = STEPS.findIndex((each) => each.fields.some((field) => form.getFieldState(field).invalid));
    if (wrong >= 0) goTo(wrong);
  }

  return {
    form,
    files: { id, certificates, photo },
    filesWaiting: triedEarly && !filesReady,
    name,
    step,
    steps: STEPS.length,
    back: () => goTo(step - 1),
    next,
    submit,
  };
}
