import type { Post } from '@dodam/domain/schemas/community/posts';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';
import { radius, sizes } from '@/styles/theme';
import { Byline } from './Byline';
import { RichBody } from './RichBody';

interface Props {
  post: Post;
  onLike: () => unknown;
  onLink: (url: string) => void;
}

export function PostArticle({ post, onLike, onLink }: Props) {
  const { post: t, feed } = useCommunityText();
  const common = useCommonText();
  const format = useFormat();
  return (
    <Card gap="md">
      <Byline written={post} badge={<Badge tone="info">{common.stages[post.stageTag]}</Badge>} />
      <Text role="heading" variant="title" selectable>
        {post.title}
      </Text>
      <RichBody html={post.bodyHtml} onLink={onLink} />
      {post.images.map((url, index) => (
        <Picture
          key={url}
          fluid
          url={url}
          width={sizes.column}
          fit="contain"
          label={common.photo(index + 1)}
          style={styles.photo}
        />
      ))}
      <Row justify="space-between" wrap>
        <Button
          small
          needsNetwork
          variant="secondary"
          icon={post.liked ? 'heart' : 'heart-outline'}
          label={`${t.like} ${post.likeCount}`}
          spoken={`${post.liked ? t.unlike : t.like}, ${feed.likes(post.likeCount)}`}
          onPress={onLike}
        />
        <Text variant="small" color="muted">
          {format.neighborhood(post.neighborhood)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.field } });
