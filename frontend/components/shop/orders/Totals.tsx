import type { Cart } from '@dodam/domain/schemas/shop/cart';
import { AmountRow } from '@/components/ui/AmountRow';
import { Divider, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';

interface Props {
  amounts: Pick<Cart, 'subtotal' | 'shipping' | 'total' | 'savings'>;
  /** In place of "Total". */
  label?: string;
}

export function Totals({ amounts: { subtotal, shipping, total, savings }, label }: Props) {
  const t = useOrderText();
  const { won } = useFormat();
  return (
    <Stack gap="sm" testID="totals">
      <AmountRow label={t.subtotal} value={won(subtotal)} />
      <AmountRow label={t.shipping} value={won(shipping)} />
      <Divider />
      <AmountRow total label={label ?? t.total} value={won(total)} />
      {savings > 0 && (
        <Text variant="small" weight="semibold" color="rose" align="right">
          {t.youSave(won(savings))}
        </Text>
      )}
    </Stack>
  );
}
