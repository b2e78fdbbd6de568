import { isUnborn } from '@dodam/domain/rules/account/children';
import type { Child } from '@dodam/domain/schemas/account/children';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/textScale';
import { useAccountText } from '@/libs/i18n/account';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';

interface Props {
  family: Child[];
  onOpen: (id: string) => void;
  onAdd: () => void;
}

/** The care card is two taps deep, so the tile says what it holds, or that it is still to write. */
function CardNote({ child }: { child: Child }) {
  const { child: t } = useFamilyText();
  const format = useFormat();
  if (isUnborn(child) || (child.hasCareCard && child.allergens.length === 0)) return null;
  return (
    <Text variant="caption" color="rose">
      {child.hasCareCard ? t.allergic(format.allergens(child.allergens)) : t.writeCard}
    </Text>
  );
}

export function ChildTiles({ family, onOpen, onAdd }: Props) {
  const { add } = useAccountText().child;
  const format = useFormat();
  const tile = { flexGrow: 1, flexShrink: 1, flexBasis: 104 * useTextScale() };
  return (
    <Row wrap align="stretch">
      {family.map((child) => (
        <Card key={child.id} gap="none" onPress={() => onOpen(child.id)} style={tile}>
          <Text variant="label">{format.childName(child)}</Text>
          <Text variant="small" color="muted">
            {format.age(child)}
          </Text>
          <CardNote child={child} />
        </Card>
      ))}
      <Card label={add} onPress={onAdd} style={[styles.add, family.length === 0 && tile]}>
        <Icon name="add" size={24} />
        {family.length === 0 && (
          <Text variant="label" color="rose">
            {add}
          </Text>
        )}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  add: { minWidth: 64, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
