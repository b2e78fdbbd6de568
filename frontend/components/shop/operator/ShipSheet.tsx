import { shipmentInput, type Order } from '@dodam/domain/schemas/shop/orders';
import { AddressLines } from '@/components/account/AddressLines';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import type { useShipping } from '@/libs/hooks/shop/useFulfilment';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { toast } from '@/libs/utils/toast';

interface Props {
  order: Order;
  shipping: ReturnType<typeof useShipping>;
  onClose: () => void;
}

export function ShipSheet({ order, shipping, onClose }: Props) {
  const { orders: t } = useShopOperatorText();
  const { control, submit } = useApiForm(shipmentInput, {
    carrier: shipping.lastCarrier,
    trackingNumber: '',
  });
  const ship = submit(async (body) => {
    await shipping.ship({ params: { id: order.id }, body });
    onClose();
    toast(t.shipped(order.addressSnapshot.recipient));
  });
  return (
    <FormSheet title={t.ship} saveLabel={t.ship} control={control} onSave={ship} onClose={onClose}>
      <AddressLines address={order.addressSnapshot} />
      {order.note ? <Text>{order.note}</Text> : null}
      <FormText control={control} name="carrier" label={t.carrier} />
      <FormText
        control={control}
        name="trackingNumber"
        label={t.trackingNumber}
        autoCapitalize="characters"
        enterKeyHint="done"
        onSubmitEditing={() => void ship()}
      />
    </FormSheet>
  );
}
