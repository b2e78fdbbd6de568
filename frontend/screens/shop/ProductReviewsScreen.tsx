import { MoreMenu } from '@/components/community/MoreMenu';
import { RatingLine } from '@/components/shop/catalog/RatingLine';
import { ProductReviewCard } from '@/components/shop/product/ProductReviewCard';
import { NoReviews } from '@/components/shop/product/ReviewsPreview';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProduct } from '@/libs/hooks/shop/useCatalog';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useReviewMenu } from '@/libs/hooks/shop/useReviewMenu';
import { useProductReviews } from '@/libs/hooks/shop/useReviews';
import { useShopText } from '@/libs/i18n/shop/browsing';

export default function ProductReviewsScreen({ route }: ScreenProps<'ProductReviews'>) {
  const t = useShopText();
  const goods = useGoodsText();
  const product = useProduct(route.params.id).data;
  const reviews = useProductReviews(route.params.id);
  const { menu, open } = useReviewMenu();
  return (
    <Screen title={t.reviews.title} scroll={false} savedAt={reviews.dataUpdatedAt}>
      <EndlessList
        query={reviews}
        keyOf={({ id }) => id}
        header={
          product && (
            <Section large title={goods.title(product)}>
              <RatingLine product={product} />
            </Section>
          )
        }
        renderItem={(review) => <ProductReviewCard review={review} onMore={open} />}
        empty={<NoReviews />}
      />
      <MoreMenu menu={menu} />
    </Screen>
  );
}
