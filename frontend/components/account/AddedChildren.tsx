import { IconButton } from '@/components/ui/IconButton';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import type { ChildValues } from '@/libs/hooks/account/useChildren';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';

interface Props {
  family: ChildValues[];
  onChange: (family: ChildValues[]) => void;
}

/** The children entered so far in the setup, before any is saved. */
export function AddedChildren({ family, onChange }: Props) {
  const common = useCommonText();
  const format = useFormat();
  if (family.length === 0) return null;
  return (
    <MenuCard>
      {family.map(({ name = '', birthDate = null, dueDate = null }, place) => (
        <MenuRow
          key={place}
          icon="happy-outline"
          label={format.childName({ name })}
          note={format.age({ birthDate, dueDate })}
          value={
            <IconButton
              icon="close"
              color="muted"
              size={20}
              label={common.remove(format.childName({ name }))}
              onPress={() => onChange(family.filter((_, other) => other !== place))}
            />
          }
        />
      ))}
    </MenuCard>
  );
}
