import type { BookingSide } from '@dodam/domain/rules/care/bookingMoves';
import type { CareSheet } from '@dodam/domain/schemas/care/sessions';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSessionText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { Fact } from '../Fact';
import { PhoneFact } from './PhoneFact';

type SheetChild = CareSheet['children'][number];

interface Props {
  child: SheetChild;
  side: BookingSide;
}

export const isUnread = ({ card, readVersion }: SheetChild): boolean => card.version > (readVersion ?? 0);

function ReadMark({ child, side }: Props) {
  const t = useSessionText().sheet;
  const f = useFormat();
  if (isUnread(child))
    return <Badge tone="warning">{(child.readVersion ? t.changed : t.unread)[side]}</Badge>;
  if (!child.readAt) return null;
  return (
    <Badge tone="good" icon="checkmark">
      {t.read(f.dateTime(child.readAt))}
    </Badge>
  );
}

/** One child's care card. What was left blank reads "not stated", never "none". */
export function ChildCard({ child, side, onEdit }: Props & { onEdit: () => void }) {
  const t = useSessionText().sheet;
  const f = useFormat();
  const { card, ageMonths } = child;
  const allergens = f.allergens(card.allergens);
  const allergies = [allergens, card.allergyNotes].filter(Boolean).join('\n');
  return (
    <Card gap="md">
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {[f.childName(child), ageMonths !== null && f.months(ageMonths)].filter(Boolean).join(' · ')}
        </Text>
        <ReadMark child={child} side={side} />
      </Row>
      {card.version === 0 ? (
        <Banner tone="warning">{t.empty[side]}</Banner>
      ) : (
        <>
          <Fact icon="warning" label={t.allergies} urgent={!!allergies}>
            {allergies || t.notStated}
          </Fact>
          <Fact icon="medkit" label={t.medicine} urgent={!!card.medicine}>
            {card.medicine || t.notStated}
          </Fact>
          {!!card.routine && (
            <Fact icon="moon" label={t.routine}>
              {card.routine}
            </Fact>
          )}
          {!!card.comfort && (
            <Fact icon="heart" label={t.comfort}>
              {card.comfort}
            </Fact>
          )}
          {card.emergencyContact && (
            <PhoneFact
              label={`${t.emergencyContact} · ${card.emergencyContact.name}`}
              phone={card.emergencyContact.phone}
            />
          )}
        </>
      )}
      {side === 'parent' && <Button small needsNetwork variant="secondary" label={t.edit} onPress={onEdit} />}
    </Card>
  );
}
