import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { ChildChoice } from '@/libs/hooks/care/useChildChoice';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';

export function ChildChips({ choice, children }: { choice: ChildChoice; children?: ReactNode }) {
  const t = useFindingText().request;
  const f = useFormat();
  return (
    <ChipRow label={t.who}>
      {choice.all.map((child) => (
        <Chip
          key={child.id}
          multiple
          label={[f.childName(child), f.age(child)].filter(Boolean).join(' · ')}
          selected={choice.ids.includes(child.id)}
          onPress={() => choice.toggle(child.id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
