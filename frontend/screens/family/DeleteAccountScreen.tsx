import { blockerNames } from '@dodam/domain/refusals/family';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Choices';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { forgetMe } from '@/libs/hooks/account/useSignIn';
import { useDeleteMe, useDeletionBlockers } from '@/libs/hooks/family/useAccount';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';
import { confirm } from '@/libs/stores/dialog';
import { openLink } from '@/libs/stores/link';
import { toast } from '@/libs/utils/toast';

export default function DeleteAccountScreen() {
  const { deletion: t } = useFamilyText();
  const { localized } = useFormat();
  const check = useDeletionBlockers();
  const deleteMe = useDeleteMe();
  const [removePosts, setRemovePosts] = useState(false);

  async function remove() {
    if (!(await confirm({ title: t.question, message: t.erasedNote, action: t.action, danger: true })))
      return;
    await deleteMe.mutateAsync(
      { query: { removePosts: String(removePosts) } },
      { onError: () => void check.refetch() },
    );
    await forgetMe();
    toast(t.done);
  }

  return (
    <Screen
      title={t.title}
      footer={
        <Button
          needsNetwork
          variant="danger"
          label={t.action}
          disabled={check.data?.blockers.length !== 0}
          onPress={remove}
        />
      }
    >
      <QueryView query={check} skeleton={<Skeleton height={52} />}>
        {({ blockers }) =>
          blockers.length > 0 && (
            <Section title={t.blocked}>
              <MenuCard>
                {blockers.map(({ kind, link }, index) => (
                  <MenuRow
                    key={index}
                    icon="hourglass-outline"
                    label={localized(blockerNames[kind])}
                    onPress={() => openLink(link)}
                  />
                ))}
              </MenuCard>
            </Section>
          )
        }
      </QueryView>
      <Card gap="lg">
        <Section title={t.erased}>
          <Text>{t.erasedNote}</Text>
        </Section>
        <Section title={t.kept}>
          <Text>{t.keptNote}</Text>
        </Section>
      </Card>
      <Checkbox label={t.removePosts} value={removePosts} onChange={setRemovePosts} />
    </Screen>
  );
}
