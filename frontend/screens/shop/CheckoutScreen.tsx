import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { AddressChooser } from '@/components/account/AddressChooser';
import { PaymentMethodCard } from '@/components/money/PaymentMethodCard';
import { DeliveryNote } from '@/components/shop/orders/DeliveryNote';
import { LineRow } from '@/components/shop/orders/LineRow';
import { PaymentNotice } from '@/components/shop/orders/PaymentNotice';
import { Totals } from '@/components/shop/orders/Totals';
import { FamilyWarnings } from '@/components/shop/product/FamilyWarnings';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAddressChoice } from '@/libs/hooks/account/useAddresses';
import { usePaymentChoice } from '@/libs/hooks/money/usePaymentChoice';
import { useCheckout, type Goods } from '@/libs/hooks/shop/useCheckout';
import { useFamilyWarnings } from '@/libs/hooks/shop/useFamilyWarnings';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { useOrderText } from '@/libs/i18n/shop/buying';

type Params = NonNullable<AppRoutes['Checkout']>;

function goodsOf({ productId, optionId, qty = '1', items }: Params): Goods {
  if (productId) return { lines: [{ productId, optionId, qty: Number(qty) }] };
  return { itemIds: items?.split(',') };
}

export default function CheckoutScreen({ route: { params = {} }, navigation }: ScreenProps<'Checkout'>) {
  const t = useOrderText();
  const { offlineNote } = useShopText();
  const { won } = useFormat();
  const delivery = useAddressChoice();
  const payment = usePaymentChoice();
  const warningsFor = useFamilyWarnings();
  const [note, setNote] = useState('');
  const { query, priceChange, failure, pay } = useCheckout(
    goodsOf(params),
    Number(params.seen) || undefined,
    ({ id }) => navigation.replace('Order', { id }),
  );

  // What stopped the payment is said at the top, which may be out of view.
  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({ y: 0 }), [failure, priceChange]);

  const quote = query.data;
  const flagged = quote?.lines.some(({ problem }) => problem) ?? false;
  const { address } = delivery;
  const { method } = payment;

  const footer = quote && (
    <>
      {delivery.query.data && !address && (
        <Text variant="small" color="muted" align="center">
          {t.checkout.needsAddress}
        </Text>
      )}
      <Button
        needsNetwork
        label={t.checkout.pay(won(quote.total))}
        disabled={!address || !method || flagged}
        onPress={() => address && method && pay({ addressId: address.id, note }, method)}
      />
    </>
  );

  return (
    <Screen title={t.checkout.title} offlineNote={offlineNote} scrollRef={page} footer={footer}>
      <PaymentNotice
        failure={failure}
        holdEndsAt={quote?.reusesOrder ? quote.unpaidOrder?.holdEndsAt : undefined}
      />
      {flagged && <Banner tone="warning">{t.checkout.flagged}</Banner>}
      {priceChange && !flagged && (
        <Banner tone="warning" title={t.checkout.priceChanged}>
          {priceChange}
        </Banner>
      )}
      <QueryView query={query}>
        {(quoted) => (
          <>
            <AddressChooser title={t.deliverTo} choice={delivery}>
              <DeliveryNote value={note} onChange={setNote} />
            </AddressChooser>
            <Card>
              <Section title={t.items(quoted.lines.length)}>
                {quoted.lines.map((line) => (
                  <Stack key={line.id} gap="sm">
                    <LineRow line={line}>
                      {line.problem && <Badge tone="warning">{t.cart.problems[line.problem]}</Badge>}
                    </LineRow>
                    <FamilyWarnings warnings={warningsFor(line)} />
                  </Stack>
                ))}
              </Section>
            </Card>
            <PaymentMethodCard choice={payment} />
            <Card>
              <Totals amounts={quoted} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
