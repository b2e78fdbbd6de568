import type { Product } from '@dodam/domain/schemas/shop/products';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { rememberProduct } from './useCatalog';

export function useOpenProduct(): (product: Product) => void {
  const navigation = useNavigation();
  return useCallback(
    (product) => {
      rememberProduct(product);
      navigation.navigate('Product', { id: product.id });
    },
    [navigation],
  );
}
