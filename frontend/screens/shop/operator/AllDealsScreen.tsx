import { priceUnit } from '@dodam/domain/rules/shop/prices';
import type { ListedDeal } from '@dodam/domain/schemas/shop/products';
import { Price } from '@/components/shop/catalog/Price';
import { ProductRow } from '@/components/shop/operator/ProductRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllDeals } from '@/libs/hooks/shop/useCatalogEditing';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function AllDealsScreen({ navigation }: ScreenProps<'AdminDeals'>) {
  const { deals: t } = useShopOperatorText();
  const format = useFormat();

  const renderItem = (deal: ListedDeal) => (
    <ProductRow
      product={deal.product}
      onPress={() => navigation.navigate('AdminDeal', { productId: deal.productId, id: deal.id })}
    >
      <Row wrap>
        <Price {...priceUnit(deal.product.price, 0, deal)} />
        {deal.id === deal.product.deal?.id && <Badge>{t.sold(format.number(deal.sold))}</Badge>}
      </Row>
      <Text variant="small" color="muted">
        {format.dateTime(deal.startsAt)} – {format.dateTime(deal.endsAt)}
      </Text>
    </ProductRow>
  );

  return (
    <Screen
      wide
      title={t.title}
      scroll={false}
      footer={
        <Button
          label={t.chooseProduct}
          onPress={() => navigation.navigate('AdminProducts', { choose: 'deal' })}
        />
      }
    >
      <EndlessList
        query={useAllDeals()}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        empty={<EmptyState icon="pricetags-outline" title={t.none} note={t.noneHint} />}
      />
    </Screen>
  );
}
