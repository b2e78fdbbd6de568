import { MAX_QTY } from '@dodam/domain/rules/shop/checkout';
import type { ProductOption } from '@dodam/domain/schemas/shop/products';
import { clsx } from 'clsx';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import type { ProductChoice } from '@/libs/hooks/shop/useProductChoice';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';

interface Props {
  options: ProductOption[];
  choice: ProductChoice;
  /** How many more this person may buy under the live deal. A hint: only checkout refuses. */
  allowance: number | null | undefined;
  onCompare: () => void;
}

export function ChoiceFields({ options, choice, allowance, onCompare }: Props) {
  const t = useShopText();
  const format = useFormat();
  const goods = useGoodsText();
  const { deal, stock } = choice;
  const limit = deal && (allowance == null ? t.deals.limit(deal.perUserLimit) : t.product.canBuy(allowance));
  return (
    <>
      {options.length > 0 && (
        <Section title={t.product.option} action={{ label: t.product.compareOptions, onPress: onCompare }}>
          <ChipRow label={t.product.option}>
            {options.map((option) => (
              <Chip
                key={option.id}
                label={clsx(goods.label(option), option.stock === 0 && `· ${t.soldOut}`)}
                disabled={option.stock === 0}
                selected={option === choice.option}
                onPress={() => choice.chooseOption(option.id)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <Row>
        <Stack gap="none" grow>
          <Text variant="subheading">{t.product.quantity}</Text>
          <Text variant="small" color="muted">
            {stock > 0 ? clsx(t.left(format.number(stock)), limit && `· ${limit}`) : t.soldOut}
          </Text>
        </Stack>
        <Stepper
          label={t.product.quantity}
          value={choice.qty}
          max={Math.min(stock, MAX_QTY)}
          onChange={choice.setQty}
        />
      </Row>
    </>
  );
}
