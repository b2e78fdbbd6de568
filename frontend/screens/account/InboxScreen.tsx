import type { InboxEntry } from '@dodam/domain/schemas/account/inbox';
import { InboxCard } from '@/components/account/InboxCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useInbox, useMarkRead } from '@/libs/hooks/account/useInbox';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { openLink } from '@/libs/stores/link';

export default function InboxScreen() {
  const { inbox: t } = useAccountText();
  const inbox = useInbox();
  const markRead = useMarkRead();

  function open({ id, readAt, link }: InboxEntry) {
    if (!readAt) markRead.mutate({ body: { ids: [id] } });
    if (link) openLink(link);
  }

  return (
    <Screen
      title={useCommonText().notifications}
      scroll={false}
      savedAt={inbox.dataUpdatedAt}
      actions={[
        inbox.data?.some(({ readAt }) => !readAt) && {
          icon: 'checkmark-done',
          label: t.markAll,
          onPress: () => markRead.mutateAsync({}),
        },
      ]}
    >
      <EndlessList
        query={inbox}
        keyOf={({ id }) => id}
        renderItem={(entry) => <InboxCard entry={entry} onPress={() => open(entry)} />}
        empty={<EmptyState icon="notifications-outline" title={t.empty} note={t.emptyNote} />}
      />
    </Screen>
  );
}
