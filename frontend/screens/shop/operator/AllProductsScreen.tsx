import type { Product } from '@dodam/domain/schemas/shop/products';
import { useState } from 'react';
import { ProductRow } from '@/components/shop/operator/ProductRow';
import { SearchBox } from '@/components/shop/SearchBox';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAllProducts } from '@/libs/hooks/shop/useCatalogEditing';
import { useDebounced } from '@/libs/hooks/useDebounced';
import { useDeskText } from '@/libs/i18n/desk';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';

export default function AllProductsScreen({ navigation, route }: ScreenProps<'AdminProducts'>) {
  const { products: t, deals } = useShopOperatorText();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const products = useAllProducts(useDebounced(typed.trim()));
  const choosing = route.params?.choose === 'deal';
  const { title: importTitle } = useDeskText().sheet;
  const open = ({ id }: Product) =>
    choosing
      ? navigation.replace('AdminDeal', { productId: id })
      : navigation.navigate('AdminProduct', { id });

  const renderItem = (product: Product) => (
    <ProductRow product={product} onPress={() => open(product)}>
      <Row wrap>
        <Text variant="small" color="muted">
          {[product.sku, format.won(product.price), t.stock(format.number(product.stock))]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {product.deal && <Badge>{deals.live}</Badge>}
        {!product.active && (
          <Badge tone={product.recallNotice ? 'error' : 'neutral'}>
            {product.recallNotice ? t.recalled : t.offSale}
          </Badge>
        )}
        {product.active && !product.curated && <Badge tone="info">{t.uncurated}</Badge>}
      </Row>
    </ProductRow>
  );

  return (
    <Screen
      wide
      title={choosing ? deals.choosing : t.title}
      actions={[
        !choosing && {
          icon: 'cloud-upload-outline',
          label: importTitle,
          onPress: () => navigation.navigate('CatalogImport'),
        },
      ]}
      scroll={false}
      footer={
        !choosing && <Button icon="add" label={t.add} onPress={() => navigation.navigate('AdminProduct')} />
      }
    >
      <SearchBox label={t.search} value={typed} onChangeText={setTyped} />
      <EndlessList
        query={products}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        empty={<EmptyState icon="basket-outline" title={t.none} />}
      />
    </Screen>
  );
}
