import { useState } from 'react';
import { FeedFilters, type FeedFilter } from '@/components/community/FeedFilters';
import { PostCard } from '@/components/community/PostCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useInboxBell } from '@/libs/hooks/account/useInbox';
import { usePostList } from '@/libs/hooks/community/usePosts';
import { useMe } from '@/libs/hooks/useMe';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';

export default function FeedScreen({ navigation }: ScreenProps<'Tabs'>) {
  const { feed: t, search } = useCommunityText();
  const { tabs } = useCommonText();
  const format = useFormat();
  const { neighborhood } = useMe();
  const [filter, setFilter] = useState<FeedFilter>({ scope: 'neighborhood' });
  const feed = usePostList(filter.scope, filter.stage);
  const everywhere = filter.scope === 'all';

  function write() {
    // So that the new post shows on coming back, whichever stage it is given.
    setFilter({ scope: filter.scope });
    navigation.navigate('PostEditor');
  }

  return (
    <Screen
      title={tabs.community}
      scroll={false}
      leading={{
        icon: 'search-outline',
        label: search.title,
        onPress: () => navigation.navigate('PostSearch'),
      }}
      actions={[useInboxBell()]}
      savedAt={feed.dataUpdatedAt}
      offlineNote={t.offline}
    >
      <EndlessList
        query={feed}
        keyOf={({ id }) => id}
        header={
          <FeedFilters
            neighborhood={neighborhood ? format.neighborhood(neighborhood) : ''}
            filter={filter}
            onChange={setFilter}
            onWrite={write}
          />
        }
        renderItem={(post) => (
          <PostCard
            post={post}
            showPlace={everywhere}
            onPress={() => navigation.navigate('Post', { id: post.id })}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={everywhere || filter.stage ? t.noneHere : t.empty}
            note={t.emptyNote}
          />
        }
      />
    </Screen>
  );
}
