import type { User } from '@dodam/domain/schemas/account/users';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';

export function ProfileHead({
  user: { nickname, neighborhood, stage },
  onPress,
}: {
  user: User;
  onPress: () => void;
}) {
  const { stages } = useCommonText();
  const format = useFormat();
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <Avatar name={nickname} size={64} />
        <Stack gap="none" grow>
          <Text variant="title">{nickname}</Text>
          <Text variant="small" color="muted">
            {neighborhood && format.neighborhood(neighborhood)} · {stage && stages[stage]}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Touchable>
  );
}
