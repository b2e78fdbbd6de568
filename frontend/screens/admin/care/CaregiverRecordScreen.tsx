import { caregiverMoves } from '@dodam/domain/rules/care/caregiverMoves';
import { openMoves } from '@dodam/domain/rules/moves';
import { useState } from 'react';
import { CaregiverLine } from '@/components/admin/care/CaregiverLine';
import { Checklist, requiredChecks, type Check } from '@/components/admin/care/Checklist';
import { PrivateDocument } from '@/components/admin/care/PrivateDocument';
import { ReasonSheet } from '@/components/admin/ReasonSheet';
import { ApplicationFacts } from '@/components/care/caregiver/ApplicationFacts';
import { AmountRow } from '@/components/ui/AmountRow';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCaregiverRecord, useVetting } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { serverNow } from '@/libs/stores/clock';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';

export default function CaregiverRecordScreen({ navigation, route }: ScreenProps<'AdminCaregiver'>) {
  const { userId } = route.params;
  const { record: t, reason } = useCareAdminText();
  const { apply, offer } = useCaregiverText();
  const query = useCaregiverRecord(userId);
  const vetting = useVetting(userId);
  const record = query.data;
  // Ticks belong to the application that they were made on, which its applicant may send again.
  const [ticks, setTicks] = useState<{ appliedAt?: string; checks: Check[] }>({ checks: [] });
  const checked = ticks.appliedAt === record?.appliedAt ? ticks.checks : [];
  const [asking, setAsking] = useState<'reject' | 'suspend'>();
  const moves = record ? openMoves(caregiverMoves, record, 'operator', serverNow()) : [];
  const pending = record?.status === 'pending';

  async function approve() {
    if (!pending && !(await confirm({ title: t.lift, message: t.liftNote, action: t.lift }))) return;
    await vetting.approve({
      certificateChecked: pending && checked.includes('certificate'),
      appliedAt: record?.appliedAt,
    });
    toast(t.approved);
  }

  return (
    <Screen
      title={t.title}
      footer={
        moves.length > 0 && (
          <ButtonRow>
            {moves
              .filter((move) => move === 'reject' || move === 'suspend')
              .map((move) => (
                <Button
                  key={move}
                  grow
                  needsNetwork
                  variant="danger"
                  label={t[move].action}
                  onPress={() => setAsking(move)}
                />
              ))}
            {moves.includes('approve') && (
              <Button
                grow
                needsNetwork
                label={pending ? t.approve : t.lift}
                disabled={pending && !requiredChecks.every((check) => checked.includes(check))}
                onPress={approve}
              />
            )}
          </ButtonRow>
        )
      }
    >
      <QueryView query={query}>
        {(one) => (
          <>
            <CaregiverLine profile={one} />
            {one.statusReason ? (
              <Banner tone="warning" title={`${reason}:`}>
                {one.statusReason}
              </Banner>
            ) : null}
            <ApplicationFacts facts={one}>
              {one.phone ? <AmountRow label={offer.phone} value={one.phone} /> : null}
            </ApplicationFacts>
            <Section title={t.documents}>
              <Text variant="small" color="muted">
                {t.logged}
              </Text>
              {one.idDocUrl ? (
                <PrivateDocument name={apply.id} url={one.idDocUrl} />
              ) : (
                <Banner>{t.idErased}</Banner>
              )}
              {one.certUrls.map((url, index) => (
                <PrivateDocument key={url} name={t.certificate(index + 1)} url={url} />
              ))}
            </Section>
            {pending ? (
              <Checklist
                hasCertificate={one.certUrls.length > 0}
                checked={checked}
                onChange={(checks) => setTicks({ appliedAt: one.appliedAt, checks })}
              />
            ) : (
              <MenuCard>
                <MenuRow
                  icon="calendar-outline"
                  label={t.bookings}
                  onPress={() => navigation.navigate('AdminBookings', { userId })}
                />
              </MenuCard>
            )}
          </>
        )}
      </QueryView>
      {asking && (
        <ReasonSheet
          {...t[asking]}
          label={reason}
          onSend={vetting[asking]}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Screen>
  );
}
