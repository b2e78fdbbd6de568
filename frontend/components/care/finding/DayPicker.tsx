import { bookingHorizon } from '@dodam/domain/rules/care/bookingTimes';
import { koreanDate } from '@dodam/domain/rules/time';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { offeredDays } from '@/libs/hooks/care/useCaregivers';
import { useFindingText } from '@/libs/i18n/care';
import { serverNow, today } from '@/libs/stores/clock';
import { WeekStrip } from './WeekStrip';

interface Props {
  /** A month in place of a week. It takes any day to come, and marks the open ones. */
  month: boolean;
  selected: string;
  onSelect: (date: string) => void;
  isOpen?: (date: string) => boolean;
}

export function DayPicker({ month, isOpen, ...choice }: Props) {
  const t = useFindingText().when;
  if (!month) return <WeekStrip {...choice} isOpen={isOpen} />;
  return (
    <MonthCalendar
      selected={[choice.selected]}
      onPick={choice.onSelect}
      min={today()}
      max={koreanDate(bookingHorizon(serverNow()))}
      dots={isOpen && { dates: offeredDays().filter(isOpen), meaning: t.free }}
    />
  );
}
