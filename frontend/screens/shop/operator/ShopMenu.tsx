import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useCommonText } from '@/libs/i18n/common';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { useNavigation } from '@react-navigation/native';

/** The shop's rows of the operator's menu. */
export function ShopMenu() {
  const t = useShopOperatorText();
  const { navigate } = useNavigation();
  return (
    <Section title={useCommonText().tabs.shop}>
      <MenuCard>
        <MenuRow icon="cube-outline" label={t.orders.title} onPress={() => navigate('AdminOrders')} />
        <MenuRow
          icon="return-down-back-outline"
          label={t.returns.title}
          onPress={() => navigate('AdminReturns')}
        />
        <MenuRow icon="card-outline" label={t.refunds.title} onPress={() => navigate('AdminRefunds')} />
        <MenuRow icon="basket-outline" label={t.products.title} onPress={() => navigate('AdminProducts')} />
        <MenuRow icon="pricetags-outline" label={t.deals.title} onPress={() => navigate('AdminDeals')} />
      </MenuCard>
    </Section>
  );
}
