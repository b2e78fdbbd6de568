import { useEffect, useState } from 'react';
import { savedValue } from '@/libs/stores/saved';

const MAX_RECENT = 8;
const saved = savedValue<string[]>('recent product searches');

export function useRecentSearches() {
  const [words, setWords] = useState<string[]>([]);
  useEffect(() => {
    void saved.read().then((earlier) => setWords(earlier ?? []));
  }, []);

  function keep(next: string[]) {
    setWords(next);
    void saved.write(next);
  }

  return {
    words,
    add: (word: string) => word && keep([...new Set([word, ...words])].slice(0, MAX_RECENT)),
    clear: () => keep([]),
  };
}
