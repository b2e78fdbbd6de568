import { canAskReturn, returnRefund } from '@dodam/domain/rules/shop/returns';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { ReturnFields } from '@/components/shop/orders/ReturnFields';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOrder } from '@/libs/hooks/shop/useOrders';
import { useReturnForm } from '@/libs/hooks/shop/useReturnForm';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { serverNow } from '@/libs/stores/clock';

export default function ReturnScreen({ route, navigation }: ScreenProps<'Return'>) {
  const { returns: t } = useOrderText();
  const { id } = route.params;
  const query = useOrder(id);
  if (!query.data) return <AwaitedScreen title={t.title} query={query} />;
  return <ReturnPage key={id} order={query.data} onSent={() => navigation.popTo('Order', { id })} />;
}

function ReturnPage({ order, onSent }: { order: Order; onSent: () => void }) {
  const { returns: t } = useOrderText();
  const form = useReturnForm(order, onSent);
  const { won } = useFormat();
  // Asking for the last unit closes the window, which must not flash by before this screen leaves.
  const open = form.sending || canAskReturn(order, true, serverNow());

  const footer = open && (
    <Button
      needsNetwork
      label={form.lines.length > 0 ? t.send(won(returnRefund(order, form.lines).amount)) : t.chooseFirst}
      disabled={form.lines.length === 0 || !form.photos.ready}
      onPress={form.send}
    />
  );

  return (
    <Screen title={t.title} footer={footer}>
      {open ? (
        <ReturnFields order={order} form={form} />
      ) : (
        <EmptyState icon="cube-outline" title={t.closed} />
      )}
    </Screen>
  );
}
