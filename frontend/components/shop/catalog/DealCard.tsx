import { priceUnit } from '@dodam/domain/rules/shop/prices';
import type { ListedDeal, Product } from '@dodam/domain/schemas/shop/products';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/components/ui/textScale';
import { useContentWidth } from '@/libs/hooks/shop/useContentWidth';
import type { DealReminders } from '@/libs/hooks/shop/useDeals';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { Price } from './Price';
import { RemindButton } from './RemindButton';

interface Props {
  deal: ListedDeal;
  onOpen: (product: Product) => void;
}

export function DealCard({ deal, onOpen }: Props) {
  const t = useShopText();
  const format = useFormat();
  const { product } = deal;
  const left = product.stock > 0 ? t.left(format.number(product.stock)) : t.soldOut;
  const stacked = useLargeText();
  const Layout = stacked ? Stack : Row;
  return (
    <Card tone="brand" onPress={() => onOpen(product)} style={styles.card}>
      <Layout gap="md">
        <Picture url={product.images[0]} width={Math.round(useContentWidth() * 0.31)} />
        <Stack gap="xs" grow={!stacked}>
          <Badge onTint icon="time-outline">
            <Countdown until={deal.endsAt} wording={t.deals.endsIn} />
          </Badge>
          <Text variant="subheading" lines={2}>
            {useGoodsText().title(product)}
          </Text>
          <Price variant="heading" {...priceUnit(product.price, 0, deal)} />
          <ProgressBar label={left} value={product.stock / (product.stock + deal.sold || 1)} />
          <Text variant="small" color="muted">
            {left} · {t.deals.limit(deal.perUserLimit)}
          </Text>
        </Stack>
      </Layout>
    </Card>
  );
}

export function UpcomingDealCard({ deal, onOpen, reminders }: Props & { reminders: DealReminders }) {
  const t = useShopText();
  const { product } = deal;
  const title = useGoodsText().title(product);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(product)}>
        <Row gap="md">
          <Picture url={product.images[0]} width={72} />
          <Stack gap="xs" grow>
            <Badge tone="info" icon="alarm-outline">
              <Countdown until={deal.startsAt} wording={t.deals.startsIn} />
            </Badge>
            <Text variant="label" lines={2}>
              {title}
            </Text>
            <Price {...priceUnit(product.price, 0, deal)} />
          </Stack>
        </Row>
      </Touchable>
      <RemindButton dealId={deal.id} about={title} reminders={reminders} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
