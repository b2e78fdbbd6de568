import { CartLineCard } from '@/components/shop/orders/CartLineCard';
import { ShippingMeter } from '@/components/shop/orders/ShippingMeter';
import { Totals } from '@/components/shop/orders/Totals';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBrowseAction } from '@/libs/hooks/shop/useBrowseAction';
import { useCart } from '@/libs/hooks/shop/useCart';
import { useFamilyWarnings } from '@/libs/hooks/shop/useFamilyWarnings';
import { useRestockAlert } from '@/libs/hooks/shop/useInterests';
import { useUnseenPayment } from '@/libs/hooks/shop/usePayment';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { useOrderText } from '@/libs/i18n/shop/buying';

export default function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const shop = useShopText();
  const { cart: t } = useOrderText();
  const { won } = useFormat();
  const { query, cart, saving, setQty } = useCart();
  const warningsFor = useFamilyWarnings();
  const setAlert = useRestockAlert();
  useUnseenPayment(({ id }) => navigation.navigate('Order', { id }));

  const buyable = cart?.lines.filter(({ problem }) => !problem) ?? [];
  const unpaid = cart?.unpaidOrder;
  const browse = useBrowseAction();

  const footer = cart && cart.lines.length > 0 && (
    <Button
      needsNetwork
      label={buyable.length > 0 ? t.checkOut(won(cart.total)) : t.nothingToBuy}
      disabled={buyable.length === 0}
      busy={saving}
      onPress={() =>
        navigation.navigate('Checkout', {
          items: buyable.map(({ id }) => id).join(),
          seen: String(cart.total),
        })
      }
    />
  );

  return (
    <Screen title={shop.cart} savedAt={query.dataUpdatedAt} offlineNote={shop.offlineNote} footer={footer}>
      {unpaid && (
        <Banner
          icon="time"
          action={
            <Button
              variant="link"
              label={t.resume}
              onPress={() => navigation.navigate('Order', { id: unpaid.id })}
            />
          }
        >
          <Countdown until={unpaid.holdEndsAt} wording={(left) => t.unpaid(won(unpaid.total), left)} />
        </Banner>
      )}
      <QueryView query={{ data: cart, error: query.error, refetch: query.refetch }}>
        {(shown) =>
          shown.lines.length === 0 ? (
            <EmptyState icon="cart-outline" title={t.empty} note={t.emptyHint} action={browse} />
          ) : (
            <>
              <ShippingMeter subtotal={shown.subtotal} />
              {shown.lines.map((line) => (
                <CartLineCard
                  key={line.id}
                  line={line}
                  warnings={warningsFor(line)}
                  onOpen={() => navigation.navigate('Product', { id: line.productId })}
                  onQty={(qty) => setQty(line.id, qty)}
                  onAlert={(wanted) => setAlert(line.productId, line.optionId, wanted)}
                />
              ))}
              <Card>
                <Totals amounts={shown} />
              </Card>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
