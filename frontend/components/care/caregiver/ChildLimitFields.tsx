import { useController } from 'react-hook-form';
import { Row, Stack } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import type { OfferValues } from '@/libs/hooks/care/caregiver/offer';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';

const YOUNGEST = [0, 3, 6, 12, 18, 24, 36, 48, 60, 84];
// An age in years includes its last month: "5 years" runs to 71 months.
const OLDEST = [12, 24, 47, 59, 71, 83, 95, 119, 155];
const COUNTS = [1, 2, 3, 4];
const NO_LIMIT = -1;

/** The usual choices, with the saved one even when it is not among them. */
const including = (choices: number[], saved: number | null) =>
  [...new Set([...choices, ...(saved === null ? [] : [saved])])].sort((a, b) => a - b);

/** The ages and the number of children that a caregiver takes. The ages offered can never be reversed. */
export function ChildLimitFields() {
  const t = useCaregiverText().offer;
  const format = useFormat();
  const { field: youngest } = useController<OfferValues, 'minAgeMonths'>({ name: 'minAgeMonths' });
  const { field: oldest } = useController<OfferValues, 'maxAgeMonths'>({ name: 'maxAgeMonths' });
  const { field: count } = useController<OfferValues, 'maxChildren'>({ name: 'maxChildren' });

  const limit = (
    field: typeof oldest | typeof count,
    choices: number[],
    name: (value: number) => string,
  ) => ({
    options: [
      { value: NO_LIMIT, label: t.noLimit },
      ...including(choices, field.value).map((value) => ({ value, label: name(value) })),
    ],
    value: field.value ?? NO_LIMIT,
    onChange: (value: number) => field.onChange(value === NO_LIMIT ? null : value),
  });

  const youngestOptions = including(YOUNGEST, youngest.value)
    .filter((months) => months <= (oldest.value ?? Infinity))
    .map((value) => ({ value, label: value === 0 ? t.fromBirth : format.months(value) }));

  return (
    <>
      <Row gap="md">
        <Stack grow>
          <Select
            label={t.youngest}
            options={youngestOptions}
            value={youngest.value}
            onChange={youngest.onChange}
          />
        </Stack>
        <Stack grow>
          <Select
            label={t.oldest}
            {...limit(
              oldest,
              OLDEST.filter((months) => months >= youngest.value),
              format.months,
            )}
          />
        </Stack>
      </Row>
      <Select label={t.maxChildren} {...limit(count, COUNTS, t.upTo)} />
    </>
  );
}
