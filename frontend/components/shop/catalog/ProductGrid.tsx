import type { Product } from '@dodam/domain/schemas/shop/products';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row, Stack } from '@/components/ui/Layout';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { ProductCard } from './ProductCard';
import type { ComponentProps } from 'react';

type Props = Pick<ComponentProps<typeof EndlessList<Product>>, 'query' | 'header' | 'empty' | 'onRefresh'> & {
  onOpen: (product: Product) => void;
};

const skeleton = (
  <Loading>
    {[0, 1].map((row) => (
      <Row key={row} gap="md">
        {[0, 1].map((column) => (
          <Stack key={column} gap="sm" grow>
            <Skeleton height={130} />
            <Skeleton width="80%" />
            <Skeleton width="45%" />
          </Stack>
        ))}
      </Row>
    ))}
  </Loading>
);

export function ProductGrid({ onOpen, ...list }: Props) {
  return (
    <EndlessList
      {...list}
      columns={2}
      keyOf={({ id }) => id}
      renderItem={(product) => <ProductCard product={product} onOpen={onOpen} />}
      skeleton={skeleton}
    />
  );
}
