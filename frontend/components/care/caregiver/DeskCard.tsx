import type { CaregiverProfile } from '@dodam/domain/schemas/care/applications';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';
import { useOnline } from '@/libs/stores/connection';

/** The head of the caregiver's home, with the pause switch. */
export function DeskCard({
  profile,
  onPause,
}: {
  profile: CaregiverProfile;
  onPause: (paused: boolean) => unknown;
}) {
  const { desk: t, offer } = useCaregiverText();
  const format = useFormat();
  const online = useOnline();
  const { paused, ratingAvg, ratingCount } = profile;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={profile.nickname} url={profile.photoUrl} size={52} />
        <Stack gap="none" grow>
          <Text variant="heading">{profile.nickname}</Text>
          <Text variant="small" color="muted">
            {ratingCount > 0 && (
              <>
                <Icon name="star" size={13} color="star" />
                {` ${ratingAvg.toFixed(1)} (${ratingCount}) · `}
              </>
            )}
            {`${t.sessions(profile.sessionCount)} · ${offer.perHour(format.won(profile.hourlyRate))}`}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <SwitchRow
        label={t.taking}
        note={paused ? t.takingOff : t.takingOn}
        value={!paused}
        disabled={!online}
        onChange={(taking) => onPause(!taking)}
      />
      {profile.slots.length === 0 && <Banner tone="warning">{t.noHours}</Banner>}
    </Card>
  );
}
