import { HOUR, isWithin, MINUTE, plus } from '@dodam/domain/rules/time';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import type { KeptSheet } from '@/libs/api/keptSheets';
import { childrenText } from '@/libs/hooks/care/useBookingView';
import { useNow } from '@/libs/hooks/useClock';
import { useSessionText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { useOnline } from '@/libs/stores/connection';

/** The way to the care cards that needs no network: all of them while offline, else those in use about now. */
export function KeptSheetRows({
  sheets,
  onOpen,
}: {
  sheets: KeptSheet[];
  onOpen: (bookingId: string) => void;
}) {
  const t = useSessionText().sheet;
  const f = useFormat();
  const online = useOnline();
  const now = useNow(MINUTE);
  const inUse = ({ side, startAt, endAt }: KeptSheet) =>
    side === 'caregiver' && isWithin(now, plus(startAt, -2 * HOUR), plus(endAt, 2 * HOUR));
  const shown = online ? sheets.filter(inUse) : sheets;
  if (shown.length === 0) return null;
  return (
    <MenuCard>
      {shown.map(({ bookingId, children, startAt, endAt }) => (
        <MenuRow
          key={bookingId}
          icon="medkit-outline"
          label={t.of(childrenText(f, children))}
          note={f.period(startAt, endAt)}
          onPress={() => onOpen(bookingId)}
        />
      ))}
    </MenuCard>
  );
}
