import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { SearchResults } from '@/components/care/finding/SearchResults';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { CareSearch } from '@/libs/hooks/care/useCareSearch';
import { useFindingText } from '@/libs/i18n/care';

type Props = Pick<ComponentProps<typeof Screen>, 'title' | 'leading' | 'actions' | 'children'> & {
  search: CareSearch;
};

/** A search as a whole screen, leading to a profile or, with several chosen, straight to the request. */
export function SearchFrame({ search, children, ...header }: Props) {
  const t = useFindingText().search;
  const navigation = useNavigation();
  const { picked, wish, list } = search;

  function ask(ids: string[]) {
    navigation.navigate('BookingRequest', { ...wish, ids: ids.join() });
  }

  return (
    <Screen
      {...header}
      scroll={false}
      savedAt={list.dataUpdatedAt}
      footer={
        picked && (
          <Button
            label={t.askChosen(picked.length)}
            onPress={() => ask(picked)}
            disabled={picked.length === 0}
            needsNetwork
          />
        )
      }
    >
      <SearchResults search={search} onOpen={(id) => navigation.navigate('Caregiver', { ...wish, id })}>
        {children}
      </SearchResults>
    </Screen>
  );
}
