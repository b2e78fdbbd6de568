import { streetOf } from '@/components/account/AddressLines';
import { Fact } from '@/components/care/Fact';
import { ChildCard, isUnread } from '@/components/care/session/ChildCard';
import { PhoneFact } from '@/components/care/session/PhoneFact';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { KeptSheet } from '@/libs/api/keptSheets';
import { dial } from '@/libs/device/phone';
import { useBooking } from '@/libs/hooks/care/useBookings';
import { useConfirmCards, useKeptSheets } from '@/libs/hooks/care/useKeptSheets';
import { useSessionText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { useOnline } from '@/libs/stores/connection';

const EMERGENCY = '119';

function Contents({ sheet, onEdit }: { sheet: KeptSheet; onEdit: (childId: string) => void }) {
  const t = useSessionText().sheet;
  const f = useFormat();
  const { side, address, parentPhone, caregiverPhone } = sheet;
  return (
    <>
      {sheet.children.map((child) => (
        <ChildCard key={child.id} child={child} side={side} onEdit={() => onEdit(child.id)} />
      ))}
      <Card gap="md">
        {address && (
          <Fact icon="location" label={t.address}>{`${streetOf(address)} (${address.postcode})`}</Fact>
        )}
        {parentPhone && <PhoneFact label={t.phones.parent} phone={parentPhone} />}
        {caregiverPhone && <PhoneFact label={t.phones.caregiver} phone={caregiverPhone} />}
      </Card>
      {side === 'caregiver' && <Banner tone="warning">{t.emergencyHint}</Banner>}
      <Text variant="small" color="muted">
        {(side === 'caregiver' ? t.kept : t.shared)(f.dateTime(sheet.sharedUntil))}
      </Text>
    </>
  );
}

/** Always drawn from the copy on this phone, so it reads the same with a network and without. */
export default function CareSheetScreen({ route, navigation }: ScreenProps<'CareSheet'>) {
  const t = useSessionText().sheet;
  const { id } = route.params;
  const online = useOnline();
  const { query, sheet: fetching } = useBooking(id);
  const { sheets, isPending } = useKeptSheets();
  const confirmRead = useConfirmCards();
  const sheet = sheets.find(({ bookingId }) => bookingId === id);
  const gone = <EmptyState icon="lock-closed-outline" title={t.gone} note={t.goneHint} />;

  function withoutCopy() {
    if (isPending) return <CardSkeletons />;
    if (!online) return gone;
    return <QueryView query={query}>{() => <QueryView query={fetching}>{() => gone}</QueryView>}</QueryView>;
  }

  return (
    <Screen
      title={t.title}
      offlineNote={sheet ? t.offline : ''}
      footer={
        <ButtonRow>
          <Button grow variant="danger" icon="call" label={t.emergency} onPress={() => dial(EMERGENCY)} />
          {sheet?.side === 'caregiver' && sheet.children.some(isUnread) && (
            <Button grow needsNetwork label={t.confirm} onPress={() => confirmRead(sheet)} />
          )}
        </ButtonRow>
      }
    >
      {sheet ? (
        <Contents sheet={sheet} onEdit={(childId) => navigation.navigate('CareCard', { id: childId })} />
      ) : (
        withoutCopy()
      )}
    </Screen>
  );
}
