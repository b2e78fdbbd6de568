import { useState } from 'react';
import { View } from 'react-native';
import { PostCard } from '@/components/community/PostCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { usePostSearch } from '@/libs/hooks/community/usePosts';
import { useDebounced } from '@/libs/hooks/useDebounced';
import { useCommunityText } from '@/libs/i18n/community';
import { gutter } from '@/styles/theme';

export default function PostSearchScreen({ navigation }: ScreenProps<'PostSearch'>) {
  const t = useCommunityText().search;
  const [typed, setTyped] = useState('');
  const words = useDebounced(typed.trim());
  const results = usePostSearch(words);

  return (
    <Screen title={t.title} scroll={false}>
      <View style={{ paddingHorizontal: gutter, paddingTop: gutter }}>
        <TextField
          autoFocus
          hideLabel
          icon="search-outline"
          label={t.title}
          returnKeyType="search"
          maxLength={50}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {words === '' ? (
        <EmptyState icon="search-outline" title={t.prompt} note={t.promptNote} />
      ) : (
        <EndlessList
          query={results}
          keyOf={(post) => post.id}
          renderItem={(post) => (
            <PostCard showPlace post={post} onPress={() => navigation.push('Post', { id: post.id })} />
          )}
          empty={<EmptyState icon="search-outline" title={t.none} note={t.noneNote} />}
        />
      )}
    </Screen>
  );
}
