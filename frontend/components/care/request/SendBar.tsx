import { streetOf } from '@/components/account/AddressLines';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { Text } from '@/components/ui/Text';
import { errorSentence } from '@/libs/api/errors';
import type { BookingRequest } from '@/libs/hooks/care/useBookingRequest';
import type { Action } from '@/libs/hooks/useAction';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';

/** The main button, under what it commits to. The address and the card are otherwise far down the page. */
export function SendBar({ request, onSend }: { request: BookingRequest; onSend: Action }) {
  const t = useFindingText().request;
  const f = useFormat();
  const { asked, ready, payment, quotes, anyTime } = request;
  const { address } = request.address;
  const price = asked[0]?.expectedPrice;
  const card = payment.query.data?.items.find(({ id }) => id === payment.method);
  // The open calendar pushes the estimate's place off the screen.
  const refusal = anyTime && asked.length === 0 ? quotes[0]?.query.error : undefined;
  return (
    <>
      <FormError control={request.form.control} />
      {refusal && <Banner tone="warning">{errorSentence(refusal)}</Banner>}
      {ready && address && card && (
        <Text variant="caption" color="muted" align="center" lines={2}>
          {`${streetOf(address)} · ${card.label}`}
        </Text>
      )}
      <Button
        needsNetwork
        label={asked.length > 1 ? t.sendSeveral(asked.length) : price ? t.sendFor(f.won(price)) : t.send}
        onPress={onSend}
        disabled={!ready}
      />
    </>
  );
}
