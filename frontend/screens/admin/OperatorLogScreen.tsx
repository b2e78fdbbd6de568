import type { LogQuery } from '@dodam/domain/schemas/admin/desk';
import { useState } from 'react';
import { FilterChips } from '@/components/admin/FilterChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useOperatorLog } from '@/libs/hooks/admin/useDesk';
import { useDeskText } from '@/libs/i18n/desk';
import { useFormat } from '@/libs/i18n/format';
import { openLink } from '@/libs/stores/link';
import { logLink } from '@/libs/utils/logLink';

const KINDS = [undefined, 'changes', 'views'] as const;

export default function OperatorLogScreen() {
  const t = useDeskText().log;
  const format = useFormat();
  const [kind, setKind] = useState<LogQuery['kind']>();
  const log = useOperatorLog(kind);

  function renderItem(entry: NonNullable<typeof log.data>[number]) {
    const { action, operatorContact, operatorId, targetId, targetNickname, createdAt } = entry;
    const link = logLink(entry);
    // An id is shown only where nothing better tells what the entry is about.
    const id = !link && !targetNickname && targetId;
    return (
      <MenuCard>
        <MenuRow
          icon={action.startsWith('view ') ? 'eye-outline' : 'create-outline'}
          label={[t.actions[action] ?? action, targetNickname].filter(Boolean).join(' · ')}
          note={[operatorContact ?? operatorId, format.dateTime(createdAt), id].filter(Boolean).join(' · ')}
          onPress={link ? () => openLink(link) : undefined}
        />
      </MenuCard>
    );
  }

  return (
    <Screen wide title={t.title} scroll={false}>
      <EndlessList
        query={log}
        keyOf={({ id }) => id}
        header={<FilterChips choices={KINDS} names={t} value={kind} onChange={setKind} />}
        renderItem={renderItem}
        empty={<EmptyState icon="reader-outline" title={t.empty} />}
      />
    </Screen>
  );
}
