import type { ProductReview } from '@dodam/domain/schemas/shop/reviews';
import { clsx } from 'clsx';
import { StyleSheet } from 'react-native';
import { MoreButton } from '@/components/community/MoreMenu';
import { Photos } from '@/components/shop/Photos';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { space } from '@/styles/theme';

export function ProductReviewCard({
  review,
  onMore,
}: {
  review: ProductReview;
  onMore: (review: ProductReview) => void;
}) {
  const { reviews: t } = useShopText();
  const { stages } = useCommonText();
  const format = useFormat();
  const option = useGoodsText().option(review);
  const name = review.author.nickname ?? t.formerMember;
  return (
    <Card>
      <Row style={styles.head}>
        <Row wrap grow>
          <Text variant="label">{name}</Text>
          {review.author.stage && <Badge tone="info">{stages[review.author.stage]}</Badge>}
        </Row>
        <MoreButton about={name} onPress={() => onMore(review)} />
      </Row>
      <Row wrap>
        <Stars rating={review.rating} />
        <Text variant="small" color="muted">
          {clsx(format.date(review.createdAt), option && `· ${option}`)}
        </Text>
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      <Photos key={review.id} urls={review.photos} />
      {review.hidden && <Badge tone="warning">{t.hidden}</Badge>}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { marginVertical: -10, marginRight: -space.md } });
