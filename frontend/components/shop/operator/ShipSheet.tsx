import { shipmentInput } from '@dodam/domain/schemas/shop/orders';
import { z } from 'zod';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

interface Props {
  onShip: (parcel: z.input<typeof shipmentInput>) => Promise<unknown>;
  onClose: () => void;
}

export function ShipSheet({ onShip, onClose }: Props) {
  const { orders: t } = useShopOperatorText();
  const { control, submit } = useApiForm(shipmentInput, { carrier: '', trackingNumber: '' });
  const ship = submit((parcel) => onShip(parcel).then(onClose));
  return (
    <FormSheet title={t.ship} saveLabel={t.ship} control={control} onSave={ship} onClose={onClose}>
      <FormText control={control} name="carrier" label={t.carrier} />
      <FormText
        control={control}
        name="trackingNumber"
        label={t.trackingNumber}
        autoCapitalize="characters"
      />
    </FormSheet>
  );
}
