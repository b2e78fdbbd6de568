import { MemberCard } from '@/components/community/MemberCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useModeration, useSuspendedMembers } from '@/libs/hooks/admin/useDesk';
import { useDeskText } from '@/libs/i18n/desk';
import { useFormat } from '@/libs/i18n/format';
import { confirm } from '@/libs/stores/dialog';

export default function SuspendedScreen() {
  const t = useDeskText().members;
  const { date } = useFormat();
  const members = useSuspendedMembers();
  const { reinstate } = useModeration();

  async function lift(userId: string, nickname: string) {
    const question = { title: t.reinstateQuestion(nickname), message: t.reinstateNote, action: t.reinstate };
    if (await confirm(question)) await reinstate({ params: { userId } });
  }

  return (
    <Screen wide title={t.title} scroll={false}>
      <EndlessList
        query={members}
        keyOf={(member) => member.userId}
        renderItem={({ userId, nickname, suspendedAt }) => (
          <MemberCard
            nickname={nickname}
            note={suspendedAt && t.since(date(suspendedAt))}
            action={t.reinstate}
            onPress={() => lift(userId, nickname)}
          />
        )}
        empty={<EmptyState icon="people-outline" title={t.empty} />}
      />
    </Screen>
  );
}
