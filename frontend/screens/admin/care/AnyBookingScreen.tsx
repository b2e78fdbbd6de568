import { operatorActions, type OperatorAction } from '@dodam/domain/rules/care/operatorActions';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { useState } from 'react';
import { RefundRows } from '@/components/account/RefundRows';
import { BookingSummary } from '@/components/admin/care/BookingSummary';
import { DecisionSheet } from '@/components/admin/care/DecisionSheet';
import { ProblemCard } from '@/components/admin/care/ProblemCard';
import { History } from '@/components/care/booking/BookingFacts';
import { AmountRow } from '@/components/ui/AmountRow';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAnyBooking, useBookingContacts, useDecisions } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useBookingView } from '@/libs/hooks/care/useBookingView';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { useFormat } from '@/libs/i18n/format';
import { serverNow } from '@/libs/stores/clock';

const BookingHistory = ({ booking }: { booking: Booking }) => <History view={useBookingView(booking)} />;

export default function AnyBookingScreen({ navigation, route }: ScreenProps<'AdminBooking'>) {
  const { id } = route.params;
  const { booking: t, decide, record } = useCareAdminText();
  const format = useFormat();
  const query = useAnyBooking(id);
  const contacts = useBookingContacts();
  const send = useDecisions(id);
  const [decision, setDecision] = useState<OperatorAction>();
  const open = query.data ? operatorActions(query.data, serverNow()) : [];

  return (
    <Screen
      title={t.title}
      footer={
        open.length > 0 && (
          <Stack gap="sm">
            <ButtonRow>
              {open
                .filter((one) => one !== 'settle')
                .map((one) => (
                  <Button
                    key={one}
                    small
                    grow
                    needsNetwork
                    variant={one === 'cancel' ? 'danger' : 'secondary'}
                    label={decide[one].title}
                    onPress={() => setDecision(one)}
                  />
                ))}
            </ButtonRow>
            {open.includes('settle') && (
              <Button needsNetwork label={decide.settle.title} onPress={() => setDecision('settle')} />
            )}
          </Stack>
        )
      }
    >
      <QueryView query={query}>
        {(one) => (
          <>
            <BookingSummary booking={one} />
            {one.problems.map((problem) => (
              <ProblemCard key={problem.id} problem={problem} />
            ))}
            <Card>
              <AmountRow label={t.price} value={format.won(one.price)} />
              <RefundRows refunds={one.refunds} />
              <AmountRow label={t.earning} value={format.won(one.earning)} />
            </Card>
            <MenuCard>
              {contacts.data ? (
                (['parent', 'caregiver'] as const).map((side) => (
                  <MenuRow key={side} label={t.parties[side]} note={contacts.data[side]} />
                ))
              ) : (
                <MenuRow
                  icon="call-outline"
                  label={t.showContacts}
                  onPress={() => contacts.mutateAsync({ params: { id } })}
                />
              )}
              <MenuRow
                icon="person-outline"
                label={record.title}
                note={one.caregiver.nickname}
                onPress={() => navigation.navigate('AdminCaregiver', { userId: one.caregiverId })}
              />
            </MenuCard>
            <BookingHistory booking={one} />
            {decision && (
              <DecisionSheet
                booking={one}
                decision={decision}
                onSend={send[decision]}
                onClose={() => setDecision(undefined)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
