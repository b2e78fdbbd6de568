import { priceUnit } from '@dodam/domain/rules/shop/prices';
import { koreanDate, koreanInstant, koreanTime } from '@dodam/domain/rules/time';
import type { Product } from '@dodam/domain/schemas/shop/products';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Price } from '@/components/shop/catalog/Price';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DateField, TimeField } from '@/components/ui/DateField';
import { FormNumber } from '@/components/ui/Form';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { DealValues } from '@/libs/hooks/shop/useDealForm';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

interface Props {
  control: Control<DealValues>;
  product: Product;
  started: boolean;
}

function InstantFields({
  control,
  name,
  day,
  time,
}: Pick<Props, 'control'> & { name: 'startsAt' | 'endsAt'; day: string; time: string }) {
  const { field, fieldState } = useController({ control, name });
  const [date, clock] = [koreanDate(field.value), koreanTime(field.value)];
  const set = (onDate: string | null, at: string | null) =>
    onDate && at && field.onChange(koreanInstant(onDate, at).toISOString());
  return (
    <>
      <DateField
        label={day}
        value={date}
        onChange={(chosen) => set(chosen, clock)}
        error={fieldState.error?.message}
      />
      <TimeField label={time} value={clock} onChange={(chosen) => set(date, chosen)} />
    </>
  );
}

export function DealFields({ control, product, started }: Props) {
  const { deals: t } = useShopOperatorText();
  const goods = useGoodsText();
  const dealPrice = useWatch({ control, name: 'dealPrice' });
  const deal = dealPrice > 0 && dealPrice < product.price ? { dealPrice } : null;
  const rows = product.options.length > 0 ? product.options : [undefined];
  return (
    <>
      {started && <Banner>{t.onlyEnd}</Banner>}
      <Card gap="md">
        <FormNumber control={control} name="dealPrice" label={t.price} readOnly={started} />
        <FormNumber control={control} name="perUserLimit" label={t.limit} readOnly={started} />
        {!started && <InstantFields control={control} name="startsAt" day={t.startDay} time={t.startTime} />}
        <InstantFields control={control} name="endsAt" day={t.endDay} time={t.endTime} />
      </Card>
      <Card>
        <Section title={t.preview}>
          {rows.map((option) => (
            <Row key={option?.id ?? product.id} justify="space-between" wrap>
              <Text>{option ? goods.label(option) : goods.title(product)}</Text>
              <Price {...priceUnit(product.price, option?.extraPrice ?? 0, deal)} />
            </Row>
          ))}
        </Section>
      </Card>
    </>
  );
}
