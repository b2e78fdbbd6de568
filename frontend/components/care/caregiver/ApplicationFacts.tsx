import type { Slot } from '@dodam/domain/rules/care/availability';
import { takeHome } from '@dodam/domain/rules/care/prices';
import { weeklyMinutes } from '@dodam/domain/rules/care/weeklyHours';
import type { CaregiverRecord } from '@dodam/domain/schemas/care/applications';
import type { ReactNode } from 'react';
import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';

type Facts = Pick<CaregiverRecord, 'legalName' | 'hourlyRate' | 'bio'> & { slots: Slot[] } & Partial<
    Pick<CaregiverRecord, 'certUrls' | 'payoutAccount' | 'accountHolder'>
  >;

/** An application at a glance: before it is sent, while it waits, and for the operator. */
export function ApplicationFacts({ facts, children }: { facts: Facts; children?: ReactNode }) {
  const t = useCaregiverText();
  const format = useFormat();
  const { payoutAccount: account, accountHolder, hourlyRate } = facts;
  return (
    <Card>
      <AmountRow label={t.apply.legalName} value={facts.legalName} />
      <AmountRow label={t.apply.certificates} value={t.apply.files(facts.certUrls?.length ?? 0)} />
      <AmountRow label={t.offer.rate} value={format.won(hourlyRate)} />
      <AmountRow label={t.offer.takeHome} value={t.offer.perHour(format.won(takeHome(hourlyRate)))} />
      <AmountRow label={t.hours.title} value={t.hours.perWeek(format.duration(weeklyMinutes(facts.slots)))} />
      <Text variant="small" color="muted" align="right">
        {format.weeklyHours(facts.slots).join('\n')}
      </Text>
      {account && <AmountRow label={t.account.number} value={t.account.masked(account)} />}
      {accountHolder ? <AmountRow label={t.account.holder} value={accountHolder} /> : null}
      {children}
      <Divider />
      <Text>{facts.bio}</Text>
    </Card>
  );
}
