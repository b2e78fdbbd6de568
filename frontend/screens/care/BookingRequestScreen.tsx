import { MAX_ASKED_AT_ONCE } from '@dodam/domain/rules/care/matching';
import { AddressChooser } from '@/components/account/AddressChooser';
import { EstimateCard } from '@/components/care/request/EstimateCard';
import { WhenSection } from '@/components/care/request/WhenSection';
import { WhoSection } from '@/components/care/request/WhoSection';
import { PaymentMethodCard } from '@/components/money/PaymentMethodCard';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/Form';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBookingRequest, useRequestStart, type RequestStart } from '@/libs/hooks/care/useBookingRequest';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useFindingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';

type Props = ScreenProps<'BookingRequest'>;

function RequestForm({ start, route, navigation }: Props & { start: RequestStart }) {
  const t = useFindingText().request;
  const { optional } = useCommonText();
  const f = useFormat();
  const request = useBookingRequest(start, route.params);
  const { form, asked } = request;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const [first, second] = start.caregivers;
  const price = asked[0]?.expectedPrice;

  const send = request.send(({ id }) => {
    allowLeaving();
    navigation.replace('Booking', { id });
  });

  return (
    <Screen
      title={first && !second ? t.title(first.nickname) : t.titleSeveral(start.caregivers.length)}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={asked.length > 1 ? t.sendSeveral(asked.length) : price ? t.sendFor(f.won(price)) : t.send}
            onPress={send}
            disabled={!request.ready}
            needsNetwork
          />
        </>
      }
    >
      <WhoSection choice={request.children} onCareCard={(id) => navigation.navigate('CareCard', { id })} />
      <WhenSection times={request.free} value={request.time} onChange={request.setTime} />
      <EstimateCard request={request} />
      <FormText control={form.control} name="notes" label={optional(t.notes)} hint={t.notesHint} multiline />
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
