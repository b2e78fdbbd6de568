import type { ProductOption } from '@dodam/domain/schemas/shop/products';
import type { ReactNode } from 'react';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import type { ProductChoice } from '@/libs/hooks/shop/useProductChoice';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';

interface Props {
  open: boolean;
  options: ProductOption[];
  choice: ProductChoice;
  /** What stands beside an option that is sold out. */
  renderRestock: (optionId: string) => ReactNode;
  onChoose: (option: ProductOption) => unknown;
  onClose: () => void;
}

export function OptionSheet({ open, options, choice, renderRestock, onChoose, onClose }: Props) {
  const t = useShopText();
  const format = useFormat();
  const goods = useGoodsText();
  return (
    <Sheet open={open} title={t.product.chooseOption} onClose={onClose}>
      <MenuCard>
        {options.map((option) =>
          option.stock > 0 ? (
            <MenuRow
              key={option.id}
              label={goods.label(option)}
              note={t.left(format.number(option.stock))}
              value={<Text variant="subheading">{format.won(choice.termsOf(option).unitPrice)}</Text>}
              onPress={() => onChoose(option)}
            />
          ) : (
            <MenuRow
              key={option.id}
              label={goods.label(option)}
              note={t.soldOut}
              value={renderRestock(option.id)}
            />
          ),
        )}
      </MenuCard>
    </Sheet>
  );
}
