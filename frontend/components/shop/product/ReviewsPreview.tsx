import type { ProductStanding } from '@dodam/domain/schemas/shop/interests';
import type { ProductReview } from '@dodam/domain/schemas/shop/reviews';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView, type Loadable } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { CardSkeletons } from '@/components/ui/Skeleton';
import { useCommonText } from '@/libs/i18n/common';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { ProductReviewCard } from './ProductReviewCard';

const SHOWN = 3;

export function NoReviews() {
  const { reviews: t } = useShopText();
  return <EmptyState icon="chatbubble-ellipses-outline" title={t.none} note={t.noneHint} />;
}

interface Props {
  reviews: Loadable<ProductReview[]>;
  standing: ProductStanding | undefined;
  onMore: (review: ProductReview) => void;
  onWrite: () => void;
  onSeeAll: () => void;
}

export function ReviewsPreview({ reviews, standing, onMore, onWrite, onSeeAll }: Props) {
  const { reviews: t } = useShopText();
  const { seeAll } = useCommonText();
  const hasMore = (reviews.data?.length ?? 0) > SHOWN;
  return (
    <Section title={t.title} action={hasMore ? { label: seeAll, onPress: onSeeAll } : undefined}>
      {standing?.canReview && (
        <Button
          small
          needsNetwork
          variant="secondary"
          label={standing.review ? t.edit : t.write}
          onPress={onWrite}
        />
      )}
      <QueryView query={reviews} skeleton={<CardSkeletons count={1} />}>
        {(all) =>
          all.length === 0 ? (
            <NoReviews />
          ) : (
            all
              .slice(0, SHOWN)
              .map((review) => <ProductReviewCard key={review.id} review={review} onMore={onMore} />)
          )
        }
      </QueryView>
    </Section>
  );
}
