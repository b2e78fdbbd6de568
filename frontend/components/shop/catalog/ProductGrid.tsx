import type { FamilyWarning } from '@dodam/domain/rules/shop/family';
import type { Product } from '@dodam/domain/schemas/shop/products';
import { EndlessList } from '@/components/ui/EndlessList';
import { Row, Stack } from '@/components/ui/Layout';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { ProductCard, useCardWidth } from './ProductCard';
import type { ComponentProps } from 'react';

type Props = Pick<ComponentProps<typeof EndlessList<Product>>, 'query' | 'header' | 'empty' | 'onRefresh'> & {
  onOpen: (product: Product) => void;
  warningsFor: (product: Product) => FamilyWarning[];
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

const inPairs = (products: Product[]): Product[][] =>
  products.flatMap((_, index) => (index % 2 === 0 ? [products.slice(index, index + 2)] : []));

/** Each pair is one row of the list, because FlashList's own columns can cut off the taller card. */
export function ProductGrid({ query, onOpen, warningsFor, ...list }: Props) {
  const width = useCardWidth();
  const renderPair = ([left, right]: Product[]) => (
    <Row gap="md" align="flex-start">
      {[left, right].map((product, place) => (
        <Stack key={place} grow>
          {product && (
            <ProductCard
              width={width}
              product={product}
              onOpen={onOpen}
              allergy={warningsFor(product).some(({ kind }) => kind === 'allergy')}
            />
          )}
        </Stack>
      ))}
    </Row>
  );
  return (
    <EndlessList
      {...list}
      query={{ ...query, data: query.data && inPairs(query.data) }}
      keyOf={([left]) => left?.id ?? ''}
      renderItem={renderPair}
      skeleton={skeleton}
    />
  );
}
