import type { CaregiverCard } from '@dodam/domain/schemas/care/caregivers';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { colors } from '@/styles/theme';

/** What was checked, and what this family and its neighbors already know of the caregiver. */
export function TrustBadges({ caregiver, centred }: { caregiver: CaregiverCard; centred?: boolean }) {
  const t = useFindingText().card;
  const { badges, bookedByMe, rebookedNearby } = caregiver;
  return (
    <Row gap="xs" wrap justify={centred ? 'center' : undefined}>
      {badges.map(({ kind }) => (
        <Badge key={kind} tone="good" icon={kind === 'id' ? 'shield-checkmark' : undefined}>
          {t.badges[kind]}
        </Badge>
      ))}
      {bookedByMe > 0 && <Badge>{t.bookedByMe(bookedByMe)}</Badge>}
      {rebookedNearby !== null && <Badge tone="info">{t.rebooked(rebookedNearby)}</Badge>}
    </Row>
  );
}

interface Props {
  caregiver: CaregiverCard;
  onPress: () => void;
  /** Set while the parent chooses several to ask. */
  picked?: boolean;
  disabled?: boolean;
}

export function CaregiverSummary({ caregiver, picked, ...press }: Props) {
  const t = useFindingText().card;
  const f = useFormat();
  const { nickname, ratingAvg, ratingCount, price } = caregiver;
  const place = f.neighborhood(caregiver.neighborhood);
  return (
    <Touchable role={picked === undefined ? 'button' : 'checkbox'} aria-checked={picked} {...press}>
      <Card style={[picked && styles.picked, press.disabled && styles.off]}>
        <Row gap="md">
          <Avatar name={nickname} url={caregiver.photoUrl} size={52} />
          <Stack gap="none" grow>
            <Row justify="space-between" gap="xs" wrap>
              <Row gap="xs" style={styles.shrinks}>
                <Text variant="subheading">{nickname}</Text>
                {caregiver.saved && <Icon name="heart" size={14} />}
              </Row>
              <Text variant="subheading" weight="bold">
                {t.perHour(f.won(caregiver.hourlyRate))}
              </Text>
            </Row>
            <Row justify="space-between" gap="xs" wrap>
              <Row gap="xs" style={styles.shrinks}>
                <Icon name="star" size={13} color="star" />
                <Text variant="small" color="muted">
                  {`${ratingCount ? `${ratingAvg.toFixed(1)} (${ratingCount})` : t.new} · ${place}`}
                </Text>
              </Row>
              {price !== null && (
                <Text variant="small" color="muted">
                  {t.total(f.won(price))}
                </Text>
              )}
            </Row>
          </Stack>
        </Row>
        <Row gap="xs">
          <Icon name="time-outline" size={14} color="muted" />
          <Text grow variant="small" color="muted">
            {f.weeklyHours(caregiver.slots).join(' · ')}
          </Text>
        </Row>
        <Row>
          <Stack grow>
            <TrustBadges caregiver={caregiver} />
          </Stack>
          {picked !== undefined && <Icon name={picked ? 'checkbox' : 'square-outline'} size={24} />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  picked: { borderColor: colors.rose },
  off: { opacity: 0.6 },
});
