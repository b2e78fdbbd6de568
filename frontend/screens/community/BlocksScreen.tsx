import { MemberCard } from '@/components/community/MemberCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useBlocks, useUnblock } from '@/libs/hooks/community/useBlocks';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';

export default function BlocksScreen() {
  const t = useCommunityText().blocks;
  const format = useFormat();
  const blocks = useBlocks();
  const unblock = useUnblock();

  return (
    <Screen title={t.title} scroll={false}>
      <EndlessList
        query={blocks}
        keyOf={({ userId }) => userId}
        renderItem={({ userId, nickname, createdAt }) => (
          <MemberCard
            nickname={nickname}
            note={t.since(format.date(createdAt))}
            action={t.unblock}
            onPress={() => unblock.mutateAsync({ params: { userId } })}
          />
        )}
        empty={<EmptyState icon="ban-outline" title={t.empty} note={t.emptyNote} />}
      />
    </Screen>
  );
}
