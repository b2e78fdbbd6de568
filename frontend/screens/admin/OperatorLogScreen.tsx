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

const KINDS = [undefined, 'changes', 'views'] as const;

export default function OperatorLogScreen() {
  const t = useDeskText().log;
  const format = useFormat();
  const [kind, setKind] = useState<LogQuery['kind']>();
  const log = useOperatorLog(kind);

  return (
    <Screen wide title={t.title} scroll={false}>
      <EndlessList
        query={log}
        keyOf={({ id }) => id}
        header={<FilterChips choices={KINDS} names={t} value={kind} onChange={setKind} />}
        renderItem={({ action, operatorContact, operatorId, targetId, targetNickname, createdAt }) => (
          <MenuCard>
            <MenuRow
              icon={action.startsWith('view ') ? 'eye-outline' : 'create-outline'}
              label={[t.actions[action] ?? action, targetNickname].filter(Boolean).join(' · ')}
              note={[operatorContact ?? operatorId, format.dateTime(createdAt), targetId]
                .filter(Boolean)
                .join(' · ')}
            />
          </MenuCard>
        )}
        empty={<EmptyState icon="reader-outline" title={t.empty} />}
      />
    </Screen>
  );
}
