import { FREE_SHIPPING_FROM, missingForFreeShipping } from '@dodam/domain/rules/shop/prices';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { useOrderText } from '@/libs/i18n/shop/buying';

export function ShippingMeter({ subtotal }: { subtotal: number }) {
  const { cart: t } = useOrderText();
  const { freeShipping } = useShopText();
  const { won } = useFormat();
  const missing = missingForFreeShipping(subtotal);
  return (
    <Card>
      {missing > 0 ? (
        <Text>
          <Text weight="bold" color="rose">
            {won(missing)}
          </Text>{' '}
          {t.toFreeShipping}
        </Text>
      ) : (
        <Text variant="label" color="good">
          {t.shipsFree}
        </Text>
      )}
      <ProgressBar label={freeShipping} value={subtotal / FREE_SHIPPING_FROM} good={missing === 0} />
    </Card>
  );
}
