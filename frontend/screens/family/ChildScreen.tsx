import { isUnborn } from '@dodam/domain/rules/account/children';
import type { Child } from '@dodam/domain/schemas/account/children';
import { useState } from 'react';
import { ChildSheet } from '@/components/account/ChildForm';
import { BirthSheet } from '@/components/family/BirthSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/Layout';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChildren, useSaveChild } from '@/libs/hooks/account/useChildren';
import { useRemoveChild } from '@/libs/hooks/family/useHousehold';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';
import { confirm } from '@/libs/stores/dialog';

function ChildDetails({ child, navigation }: Pick<ScreenProps<'Child'>, 'navigation'> & { child: Child }) {
  const { child: t } = useFamilyText();
  const format = useFormat();
  const saveChild = useSaveChild();
  const removeChild = useRemoveChild();
  const [sheet, setSheet] = useState<'edit' | 'birth'>();
  const { id } = child;
  const [name, unborn, date] = [format.childName(child), isUnborn(child), child.birthDate ?? child.dueDate];
  const allergies = format.allergens(child.allergens);
  const Editor = sheet === 'birth' ? BirthSheet : ChildSheet;

  async function remove() {
    const question = unborn
      ? { title: t.removePregnancyQuestion, message: t.removePregnancyNote }
      : { title: t.removeQuestion(name), message: t.removeNote, danger: true };
    if (!(await confirm({ ...question, action: t.remove }))) return;
    await removeChild.mutateAsync({ params: { id } });
    navigation.goBack();
  }

  return (
    <>
      <Stack gap="xs" align="center">
        <Avatar name={name} size={84} />
        <Text variant="heading">{format.age(child)}</Text>
      </Stack>
      {unborn && <Button needsNetwork icon="heart" label={t.arrived} onPress={() => setSheet('birth')} />}
      <MenuCard>
        <MenuRow
          icon="create-outline"
          label={t.details}
          note={date ? format.date(date) : undefined}
          onPress={() => setSheet('edit')}
        />
        {!unborn && (
          <MenuRow
            icon="medkit-outline"
            label={t.careCard}
            note={allergies || t.careCardNote}
            onPress={() => navigation.navigate('CareCard', { id })}
          />
        )}
      </MenuCard>
      <Button needsNetwork variant="link" label={t.remove} onPress={remove} />
      {sheet && (
        <Editor
          child={child}
          onSave={(values) => saveChild(values, id)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

export default function ChildScreen({ route, navigation }: ScreenProps<'Child'>) {
  const { child: t } = useFamilyText();
  const format = useFormat();
  const children = useChildren();
  const child = children.data?.items.find(({ id }) => id === route.params.id);
  return (
    <Screen title={child && format.childName(child)}>
      <QueryView query={children}>
        {() =>
          child ? (
            <ChildDetails child={child} navigation={navigation} />
          ) : (
            <EmptyState icon="happy-outline" title={t.missing} />
          )
        }
      </QueryView>
    </Screen>
  );
}
