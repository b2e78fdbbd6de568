import type { CaregiverDetail } from '@dodam/domain/schemas/care/caregivers';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { Fact } from '../Fact';
import { TrustBadges } from './CaregiverSummary';

interface Props {
  caregiver: CaregiverDetail;
}

/** Who the caregiver is, in their own words and in figures. */
export function Introduction({ caregiver }: Props) {
  const { profile: t, card } = useFindingText();
  const f = useFormat();
  const { nickname, ratingAvg, ratingCount, sessionCount, answerMinutes } = caregiver;
  const figures = [
    { value: ratingCount ? ratingAvg.toFixed(1) : card.new, label: t.reviewCount(ratingCount) },
    { value: f.number(sessionCount), label: t.sessions(sessionCount) },
    answerMinutes !== null && {
      value: f.duration(Math.max(1, Math.round(answerMinutes))),
      label: t.toAnswer,
    },
  ].filter((figure) => !!figure);
  return (
    <>
      <Stack gap="sm" align="center">
        <Avatar name={nickname} url={caregiver.photoUrl} size={84} />
        <Stack gap="none" align="center">
          <Text role="heading" variant="title" align="center">
            {nickname}
          </Text>
          <Text variant="small" color="muted">
            {f.neighborhood(caregiver.neighborhood)}
          </Text>
        </Stack>
        <TrustBadges caregiver={caregiver} centred />
      </Stack>
      <Divider />
      <Row align="flex-start">
        {figures.map(({ value, label }) => (
          <Stack key={label} accessible gap="none" align="center" grow>
            <Text variant="heading" color="rose" align="center">
              {value}
            </Text>
            <Text variant="small" color="muted" align="center">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      <Divider />
      <Text>{caregiver.bio}</Text>
      <WhomTheyTake caregiver={caregiver} />
    </>
  );
}

function WhomTheyTake({ caregiver: { minAgeMonths, maxAgeMonths, maxChildren } }: Props) {
  const t = useFindingText().profile;
  const f = useFormat();
  const from = minAgeMonths > 0 && f.months(minAgeMonths);
  const to = maxAgeMonths !== null && f.months(maxAgeMonths);
  const ages = from ? (to ? t.ages(from, to) : t.agesFrom(from)) : to ? t.agesUpTo(to) : t.anyAge;
  return (
    <Fact icon="happy-outline" label={t.looksAfter}>
      {maxChildren === null ? ages : `${ages} · ${t.atMost(maxChildren)}`}
    </Fact>
  );
}

/** Says what was checked and when, and as plainly what was not. */
export function Checks({ caregiver }: Props) {
  const t = useFindingText().profile;
  const f = useFormat();
  return (
    <>
      <Section title={t.checked} />
      <Card gap="md">
        {caregiver.badges.map(({ kind, checkedAt }) => (
          <Fact key={kind} icon="shield-checkmark" color="good" label={t.checkedOn(f.date(checkedAt))}>
            {t.checks[kind]}
          </Fact>
        ))}
        <Text variant="small" color="muted">
          {t.notChecked}
        </Text>
      </Card>
    </>
  );
}
