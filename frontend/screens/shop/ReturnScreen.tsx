import { canAskReturn, returnRefund } from '@dodam/domain/rules/shop/returns';
import { ReturnFields } from '@/components/shop/orders/ReturnFields';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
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
  const form = useReturnForm(id, () => navigation.popTo('Order', { id }));
  const { won } = useFormat();
  const order = query.data;
  // Asking for the last unit closes the window, which must not flash by before this screen leaves.
  const open = order && (form.sending || canAskReturn(order, true, serverNow()));

  const footer = open && (
    <Button
      needsNetwork
      label={form.lines.length > 0 ? t.send(won(returnRefund(order, form.lines).amount)) : t.chooseFirst}
      disabled={form.lines.length === 0 || !form.photos.ready}
      onPress={() => form.send(order)}
    />
  );

  return (
    <Screen title={t.title} footer={footer}>
      <QueryView query={query}>
        {(shown) =>
          open ? (
            <ReturnFields order={shown} form={form} />
          ) : (
            <EmptyState icon="cube-outline" title={t.closed} />
          )
        }
      </QueryView>
    </Screen>
  );
}
