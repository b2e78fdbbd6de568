import { FormProvider } from 'react-hook-form';
import { OfferFields } from '@/components/care/caregiver/OfferFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { Screen } from '@/components/ui/Screen';
import { offerOf } from '@/libs/hooks/care/caregiver/offer';
import { useProfileEditor } from '@/libs/hooks/care/caregiver/useProfileEditor';
import { useUploads } from '@/libs/hooks/useUploads';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useCommonText } from '@/libs/i18n/common';
import { withProfile, type ProfileScreenProps } from './withProfile';

function OfferScreen({ profile }: ProfileScreenProps) {
  const t = useCaregiverText();
  const common = useCommonText();
  const { form, save } = useProfileEditor(offerOf(profile), t.offer.saved);
  const photo = useUploads({
    purpose: 'profile',
    max: 1,
    initial: profile.photoUrl ? [profile.photoUrl] : [],
    onChange: ([url = null]) => form.setValue('photoUrl', url, { shouldDirty: true }),
  });

  return (
    <Screen
      title={t.offer.title}
      footer={<Button needsNetwork label={common.save} disabled={!photo.ready} onPress={save} />}
    >
      <FormError control={form.control} />
      <FormProvider {...form}>
        <OfferFields photo={photo} />
      </FormProvider>
      <Banner>{t.offer.rateKept}</Banner>
    </Screen>
  );
}

export default withProfile(OfferScreen);
