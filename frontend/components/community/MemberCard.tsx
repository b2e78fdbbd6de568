import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface Props {
  nickname: string;
  note: string | null;
  action: string;
  onPress: () => unknown;
}

/** A blocked or suspended member, with the button that undoes it. */
export const MemberCard = ({ nickname, note, action, onPress }: Props) => (
  <Card>
    <Row gap="md">
      <Avatar name={nickname} size={40} />
      <Stack gap="none" grow>
        <Text variant="subheading">{nickname}</Text>
        <Text variant="small" color="muted">
          {note}
        </Text>
      </Stack>
      <Button
        small
        needsNetwork
        variant="secondary"
        label={action}
        spoken={`${action} ${nickname}`}
        onPress={onPress}
      />
    </Row>
  </Card>
);
