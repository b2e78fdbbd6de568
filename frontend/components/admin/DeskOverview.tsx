import type { DeskSummary } from '@dodam/domain/schemas/admin/desk';
import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Divider, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/textScale';
import { useDeskText } from '@/libs/i18n/desk';
import { useFormat } from '@/libs/i18n/format';

export interface Tile {
  name: keyof DeskSummary['waiting'];
  icon: IconName;
  link: string;
}

interface Props {
  summary: DeskSummary;
  tiles: Tile[];
  onOpen: (link: string) => void;
}

export function DeskOverview({ summary: { waiting, today }, tiles, onOpen }: Props) {
  const t = useDeskText().home;
  const { won, number } = useFormat();
  // Larger text gets wider tiles, so that no word is broken.
  const tile = { flexGrow: 1, flexShrink: 1, flexBasis: 130 * useTextScale() };
  return (
    <>
      <Section title={t.waiting}>
        <Row wrap align="stretch">
          {tiles.map(({ name, icon, link }) => {
            const color = waiting[name] > 0 ? 'rose' : 'muted';
            return (
              <Card
                key={name}
                gap="none"
                label={`${t.tiles[name]}: ${waiting[name]}`}
                onPress={() => onOpen(link)}
                style={tile}
              >
                <Row justify="space-between">
                  <Text variant="display" color={color}>
                    {number(waiting[name])}
                  </Text>
                  <Icon name={icon} color={color} />
                </Row>
                <Text variant="small">{t.tiles[name]}</Text>
              </Card>
            );
          })}
        </Row>
      </Section>
      <Section title={t.today}>
        <Card>
          <AmountRow label={t.goods(today.orders)} value={won(today.goods)} />
          <AmountRow label={t.care(today.bookings)} value={won(today.care)} />
          <AmountRow label={t.refunds} value={won(0 - today.refunds)} />
          <Divider />
          <AmountRow total label={t.net} value={won(today.goods + today.care - today.refunds)} />
        </Card>
      </Section>
    </>
  );
}
