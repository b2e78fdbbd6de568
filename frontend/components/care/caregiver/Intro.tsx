import { takeHome } from '@dodam/domain/rules/care/prices';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { SUGGESTED_RATE } from '@/libs/hooks/care/caregiver/offer';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import { useFormat } from '@/libs/i18n/format';

const points = [
  ['hours', 'time-outline'],
  ['pay', 'wallet-outline'],
  ['near', 'location-outline'],
] as const;

/** What being a caregiver offers, for someone who has not applied. */
export function Intro() {
  const t = useCaregiverText().intro;
  const format = useFormat();
  return (
    <>
      <Card tone="brand">
        <Icon name="heart-circle" size={48} />
        <Text role="heading" variant="title">
          {t.title}
        </Text>
        <Text color="muted">
          {t.example(format.won(SUGGESTED_RATE), format.won(takeHome(3 * SUGGESTED_RATE)))}
        </Text>
      </Card>
      <MenuCard>
        {points.map(([point, icon]) => (
          <MenuRow key={point} icon={icon} label={t[point].title} note={t[point].body} />
        ))}
      </MenuCard>
      <Banner icon="id-card-outline">{t.needs}</Banner>
    </>
  );
}
