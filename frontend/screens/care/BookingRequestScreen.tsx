import { MAX_ASKED_AT_ONCE } from '@dodam/domain/rules/care/matching';
import { AddressChooser } from '@/components/account/AddressChooser';
import { EstimateCard } from '@/components/care/request/EstimateCard';
import { SendBar } from '@/components/care/request/SendBar';
import { WhenSection } from '@/components/care/request/WhenSection';
import { WhoSection } from '@/components/care/request/WhoSection';
import { PaymentMethodCard } from '@/components/money/PaymentMethodCard';
import { FormText } from '@/components/ui/Form';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBookingRequest, useRequestStart, type RequestStart } from '@/libs/hooks/care/useBookingRequest';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useFindingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';

type Props = ScreenProps<'BookingRequest'>;

function RequestForm({ start, route, navigation }: Props & { start: RequestStart }) {
  const t = useFindingText().request;
  const { optional } = useCommonText();
  const request = useBookingRequest(start, route.params);
  const { form } = request;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [first, second] = start.caregivers;

  const send = request.send(({ id }) => {
    allowLeaving();
    navigation.replace('Booking', { id });
  });

  return (
    <Screen
      title={first && !second ? t.title(first.nickname) : t.titleSeveral(start.caregivers.length)}
      footer={<SendBar request={request} onSend={send} />}
    >
      <WhoSection choice={request.children} onCareCard={(id) => navigation.navigate('CareCard', { id })} />
      <WhenSection request={request} />
      <EstimateCard request={request} />
      <FormText
        control={form.control}
        name="notes"
        label={optional(t.notes)}
        hint={t.notesHint}
        rows={2}
        multiline
      />
      <AddressChooser title={t.where} choice={request.address}>
        <Text variant="small" color="muted">
          {t.addressPrivate}
        </Text>
      </AddressChooser>
      <PaymentMethodCard choice={request.payment} />
    </Screen>
  );
}

export default function BookingRequestScreen(props: Props) {
  const t = useFindingText().profile;
  const { ids, like } = props.route.params;
  const query = useRequestStart([...new Set(ids.split(','))].slice(0, MAX_ASKED_AT_ONCE), like);
  if (query.data) return <RequestForm {...props} start={query.data} />;
  return (
    <Screen title={t.request}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
