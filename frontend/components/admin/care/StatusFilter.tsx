import { Chip, ChipRow } from '@/components/ui/Chip';
import { useCommonText } from '@/libs/i18n/common';

interface Props<Status> {
  statuses: readonly Status[];
  value: Status;
  nameOf: (status: NonNullable<Status>) => string;
  onChange: (status: Status) => void;
}

/** `undefined` among the statuses is the chip for all of them. */
export function StatusFilter<Status extends string | undefined>({
  statuses,
  value,
  nameOf,
  onChange,
}: Props<Status>) {
  const { all } = useCommonText();
  return (
    <ChipRow>
      {statuses.map((status) => (
        <Chip
          key={status ?? all}
          label={status ? nameOf(status) : all}
          selected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
