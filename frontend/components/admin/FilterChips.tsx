import { Chip, ChipRow } from '@/components/ui/Chip';
import { useCommonText } from '@/libs/i18n/common';

interface Props<Choice extends string | undefined> {
  /** `undefined` among them is the chip for everything. */
  choices: readonly Choice[];
  names: Record<NonNullable<Choice>, string>;
  value: Choice;
  onChange: (choice: Choice) => void;
}

/** Narrows one of the operator's lists. */
export function FilterChips<Choice extends string | undefined>({
  choices,
  names,
  value,
  onChange,
}: Props<Choice>) {
  const { all } = useCommonText();
  return (
    <ChipRow scroll>
      {choices.map((choice) => (
        <Chip
          key={choice ?? all}
          label={choice ? names[choice] : all}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}
