import type { CaregiverProfile } from '@dodam/domain/schemas/care/applications';
import { StandingBadge } from '@/components/care/caregiver/Standing';
import { Avatar } from '@/components/ui/Avatar';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';

export function CaregiverLine({ profile }: { profile: CaregiverProfile }) {
  const t = useCaregiverText().status;
  const format = useFormat();
  return (
    <Row gap="md">
      <Avatar name={profile.nickname} url={profile.photoUrl} size={56} />
      <Stack gap="none" grow>
        <Row wrap>
          <Text variant="subheading">{profile.nickname}</Text>
          <StandingBadge status={profile.status} />
        </Row>
        <Text
          variant="small"
          color="muted"
        >{`${format.neighborhood(profile.neighborhood)} · ${t.sent(format.date(profile.appliedAt))}`}</Text>
      </Stack>
    </Row>
  );
}
