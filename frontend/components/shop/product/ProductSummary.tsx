import { MAX_NEARBY_FAMILIES } from '@dodam/domain/rules/shop/catalog';
import { FREE_SHIPPING_FROM, SHIPPING_FEE, shippingFor } from '@dodam/domain/rules/shop/prices';
import type { Product } from '@dodam/domain/schemas/shop/products';
import type { ReactNode } from 'react';
import { Price } from '@/components/shop/catalog/Price';
import { RatingLine } from '@/components/shop/catalog/RatingLine';
import { RemindButton } from '@/components/shop/catalog/RemindButton';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Countdown } from '@/components/ui/Countdown';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { DealReminders } from '@/libs/hooks/shop/useDeals';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import type { ProductChoice } from '@/libs/hooks/shop/useProductChoice';
import { useHasPassed } from '@/libs/hooks/useClock';
import { useMe } from '@/libs/hooks/useMe';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';

interface Props {
  product: Product;
  choice: ProductChoice;
  nearbyFamilies: number | null | undefined;
  reminders: DealReminders;
  /** Straight under the price, before anything that sells. */
  warnings: ReactNode;
}

export function ProductSummary({ product, choice, nearbyFamilies, reminders, warnings }: Props) {
  const t = useShopText();
  const format = useFormat();
  const { neighborhood } = useMe();
  const title = useGoodsText().title(product);
  const { ageMinMonths, ageMaxMonths, nextDeal } = product;
  const nextHasStarted = useHasPassed(nextDeal?.startsAt);
  const shipping =
    shippingFor(choice.unitPrice) === 0
      ? t.freeShipping
      : t.product.shipping(format.won(SHIPPING_FEE), format.won(FREE_SHIPPING_FROM));

  return (
    <Stack gap="sm">
      <Row wrap>
        {choice.deal && (
          <Badge icon="time-outline">
            <Countdown until={choice.deal.endsAt} wording={t.deals.dealEndsIn} />
          </Badge>
        )}
        {product.kcNumber && (
          <Badge tone="good" icon="shield-checkmark">
            {t.product.certified}
          </Badge>
        )}
        {(ageMinMonths ?? ageMaxMonths) !== null && (
          <Badge tone="info">{t.product.ageRange(ageMinMonths ?? 0, ageMaxMonths)}</Badge>
        )}
      </Row>
      <Stack gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Price variant="display" unitPrice={choice.unitPrice} listPrice={choice.listPrice} />
        <RatingLine product={product} note={shipping} />
      </Stack>
      {warnings}
      {nextDeal && !nextHasStarted && !choice.deal && (
        <Banner
          icon="alarm"
          action={<RemindButton variant="link" dealId={nextDeal.id} about={title} reminders={reminders} />}
        >
          {t.deals.coming(format.won(nextDeal.dealPrice), format.dateTime(nextDeal.startsAt))}
        </Banner>
      )}
      {nearbyFamilies ? (
        <Banner tone="brand" icon="people">
          {t.product.nearby(
            `${nearbyFamilies}${nearbyFamilies >= MAX_NEARBY_FAMILIES ? '+' : ''}`,
            neighborhood ? format.neighborhood(neighborhood) : undefined,
          )}
        </Banner>
      ) : null}
    </Stack>
  );
}
