import type { Post } from '@dodam/domain/schemas/community/posts';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';
import { radius } from '@/styles/theme';
import { Byline } from './Byline';

interface Props {
  post: Post;
  /** In a list that mixes neighborhoods. */
  showPlace: boolean;
  onPress: () => void;
}

const Tally = ({
  icon,
  count,
  spoken,
  on,
}: {
  icon: IconName;
  count: number;
  spoken: string;
  on?: boolean;
}) => (
  <Row gap="xs" role="img" aria-label={spoken}>
    <Icon name={icon} size={15} color={on ? 'rose' : 'muted'} />
    <Text variant="small" color="muted">
      {count}
    </Text>
  </Row>
);

export function PostCard({ post, showPlace, onPress }: Props) {
  const t = useCommunityText().feed;
  const { stages } = useCommonText();
  const format = useFormat();
  const {
    images: [photo],
    liked,
    likeCount,
    commentCount,
  } = post;
  return (
    <Card onPress={onPress}>
      <Byline written={post} badge={<Badge tone="info">{stages[post.stageTag]}</Badge>} />
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant="subheading" lines={2}>
            {post.title}
          </Text>
          <Text color="muted" lines={2}>
            {post.excerpt}
          </Text>
        </Stack>
        {photo !== undefined && <Picture url={photo} width={80} style={styles.photo} />}
      </Row>
      <Row gap="md">
        <Tally
          icon={liked ? 'heart' : 'heart-outline'}
          on={liked}
          count={likeCount}
          spoken={t.likes(likeCount)}
        />
        <Tally icon="chatbubble-outline" count={commentCount} spoken={t.comments(commentCount)} />
        {showPlace && (
          <Text variant="caption" color="muted" align="right" grow>
            {format.neighborhood(post.neighborhood)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.field } });
