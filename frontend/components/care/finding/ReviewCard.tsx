import type { PublicReview } from '@dodam/domain/schemas/care/reviews';
import { StyleSheet } from 'react-native';
import { MoreButton } from '@/components/community/MoreMenu';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { space } from '@/styles/theme';

export function ReviewCard({ review, onMore }: { review: PublicReview; onMore: () => void }) {
  const t = useFindingText().profile;
  const f = useFormat();
  const byline = `${t.reviewers[review.authorStage ?? 'unknown']} · ${f.date(review.createdAt)}`;
  return (
    <Card>
      <Row style={styles.head}>
        <Stars rating={review.rating} />
        <Text variant="small" color="muted" align="right" grow>
          {byline}
        </Text>
        <MoreButton about={byline} onPress={onMore} />
      </Row>
      {!!review.text && <Text>{review.text}</Text>}
    </Card>
  );
}

// The button keeps its full target without making the line taller.
const styles = StyleSheet.create({ head: { marginVertical: -space.sm, marginRight: -space.md } });
