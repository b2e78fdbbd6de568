import type { Child } from '@dodam/domain/schemas/account/children';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/libs/i18n/account';
import { useFormat } from '@/libs/i18n/format';

interface Props {
  family: Child[];
  onOpen: (id: string) => void;
  onAdd: () => void;
}

export function ChildTiles({ family, onOpen, onAdd }: Props) {
  const { add } = useAccountText().child;
  const format = useFormat();
  return (
    <Row wrap align="stretch">
      {family.map((child) => (
        <Card key={child.id} gap="none" onPress={() => onOpen(child.id)} style={styles.child}>
          <Text variant="label">{format.childName(child)}</Text>
          <Text variant="small" color="muted">
            {format.age(child)}
          </Text>
        </Card>
      ))}
      <Card label={add} onPress={onAdd} style={[styles.add, family.length === 0 && styles.child]}>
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
  child: { flexGrow: 1, flexBasis: 104 },
  add: { minWidth: 64, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
