import { canAskReturn, MAX_RETURN_PHOTOS, returnableQty } from '@dodam/domain/rules/shop/returns';
import { returnInput, type Order } from '@dodam/domain/schemas/shop/orders';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useUploads } from '@/libs/hooks/useUploads';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { serverNow } from '@/libs/stores/clock';
import { toast } from '@/libs/utils/toast';
import { useAskReturn } from './useOrders';

export type ReturnForm = ReturnType<typeof useReturnForm>;

/** With one unit in the whole order there is nothing to choose. */
function loneUnit(order: Order) {
  const [line, ...others] = order.lines.filter(({ id }) => returnableQty(order, id) > 0);
  return line && others.length === 0 && returnableQty(order, line.id) === 1
    ? [{ lineId: line.id, qty: 1 }]
    : [];
}

export function useReturnForm(order: Order, onSent: () => void) {
  const { returns: t } = useOrderText();
  const ask = useAskReturn();
  const form = useApiForm(returnInput, { lines: loneUnit(order), reason: '', fault: false, photos: [] });
  const photos = useUploads({ purpose: 'return', max: MAX_RETURN_PHOTOS });
  const [lines, claimsFault, reason] = useWatch({
    control: form.control,
    name: ['lines', 'fault', 'reason'],
  });
  const allowLeaving = useLeaveGuard(reason !== '' || photos.items.length > 0);

  /** Once the days for a change of mind are over, a fault is the only ground left. */
  const isFault = claimsFault === true || !canAskReturn(order, false, serverNow());

  return {
    control: form.control,
    sending: form.formState.isSubmitting || ask.isSuccess,
    photos,
    lines,
    isFault,
    setFault: (value: boolean) => form.setValue('fault', value),
    setQty(lineId: string, qty: number) {
      const others = lines.filter((line) => line.lineId !== lineId);
      form.setValue('lines', qty > 0 ? [...others, { lineId, qty }] : others);
    },
    send: form.submit(async (values) => {
      await ask.mutateAsync({
        params: { id: order.id },
        body: { ...values, fault: isFault, photos: photos.urls },
      });
      allowLeaving();
      toast(t.sent);
      onSent();
    }),
  };
}
