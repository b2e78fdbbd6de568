import { MAX_HOURLY_RATE, MIN_HOURLY_RATE, takeHome } from '@dodam/domain/rules/care/prices';
import { applicationInput } from '@dodam/domain/schemas/care/applications';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormNumber } from '@/components/ui/Form';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/textScale';
import type { OfferValues } from '@/libs/hooks/care/caregiver/offer';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';
import { radius, space, tones } from '@/styles/theme';

/** The hourly rate, with what is left of it after the fee. */
export function RateField() {
  const t = useCaregiverText().offer;
  const format = useFormat();
  const { control } = useFormContext<OfferValues>();
  const rate = applicationInput.shape.hourlyRate.safeParse(useWatch({ control, name: 'hourlyRate' })).data;
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 130 * useTextScale() };
  return (
    <Row gap="md" align="stretch" wrap>
      <Stack style={half}>
        <FormNumber
          control={control}
          name="hourlyRate"
          label={t.rate}
          hint={t.rateRange(format.won(MIN_HOURLY_RATE), format.won(MAX_HOURLY_RATE))}
        />
      </Stack>
      <Stack gap="none" justify="center" aria-live="polite" style={[half, styles.takeHome]}>
        <Text variant="small" color="good">
          {t.takeHome}
        </Text>
        <Text variant="subheading" weight="bold" color="good">
          {rate ? t.perHour(format.won(takeHome(rate))) : '–'}
        </Text>
        <Text variant="caption" color="good">
          {t.afterFee}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  takeHome: { padding: space.md, borderRadius: radius.field, backgroundColor: tones.good.fill },
});
