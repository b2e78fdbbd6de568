import type { InboxEntry, NoticeKind } from '@dodam/domain/schemas/account/inbox';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/libs/i18n/account';
import { useFormat } from '@/libs/i18n/format';

const icons: Record<NoticeKind, IconName> = {
  booking: 'heart',
  message: 'chatbubble-ellipses',
  order: 'cube',
  comment: 'chatbubbles',
  deal: 'pricetag',
  stock: 'bag-check',
  account: 'person',
};

export function InboxCard({ entry, onPress }: { entry: InboxEntry; onPress: () => void }) {
  const { inbox: t } = useAccountText();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Icon name={icons[entry.kind]} color={entry.readAt ? 'faint' : 'rose'} />
        <Stack gap="xs" grow>
          <Text variant="label">{entry.title}</Text>
          <Text color="muted">{entry.body}</Text>
          <Row justify="space-between">
            <Text variant="caption" color="muted">
              {format.ago(entry.createdAt)}
            </Text>
            {!entry.readAt && <Badge>{t.unread}</Badge>}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
