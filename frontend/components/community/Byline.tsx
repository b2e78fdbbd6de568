import type { Instant } from '@dodam/domain/rules/time';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';

interface Props {
  written: { author: { nickname: string }; createdAt: Instant; editedAt: Instant | null };
  badge?: ReactNode;
  /** At the end of the line. */
  children?: ReactNode;
}

export function Byline({ written: { author, createdAt, editedAt }, badge, children }: Props) {
  const { edited } = useCommunityText().post;
  const format = useFormat();
  return (
    <Row>
      <Avatar name={author.nickname} size={32} />
      <Row grow wrap justify="space-between">
        <Row wrap style={{ flexShrink: 1 }}>
          <Text variant="label" lines={1}>
            {author.nickname}
          </Text>
          {badge}
        </Row>
        <Text variant="caption" color="muted">
          {format.ago(createdAt)}
          {editedAt && ` · ${edited}`}
        </Text>
      </Row>
      {children}
    </Row>
  );
}
