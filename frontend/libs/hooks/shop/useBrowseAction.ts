import { useShopText } from '@/libs/i18n/shop/browsing';
import { StackActions, useNavigation } from '@react-navigation/native';

/** The way out of an empty screen, back to Shop home. */
export function useBrowseAction() {
  const navigation = useNavigation();
  return {
    label: useShopText().browse,
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shop' })),
  };
}
