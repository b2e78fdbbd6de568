import { DAY, HOUR, MINUTE } from '@dodam/domain/rules/time';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/libs/hooks/useClock';
import { useAccountText } from '@/libs/i18n/account';
import { useFormat } from '@/libs/i18n/format';

const JUMPS = [15 * MINUTE, HOUR, 3 * HOUR, DAY, 7 * DAY];

export function ClockRow({ onAdvance }: { onAdvance: (duration: number) => Promise<void> }) {
  const { my: t } = useAccountText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const now = format.dateTime(useNow(MINUTE));
  return (
    <>
      <MenuRow icon="time-outline" label={t.moveClock} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t.moveClock} onClose={() => setOpen(false)}>
        <Text color="muted">{t.clockNote(now)}</Text>
        <Row wrap>
          {JUMPS.map((jump) => (
            <Button
              key={jump}
              small
              needsNetwork
              variant="secondary"
              label={`+${jump < DAY ? format.duration(jump / MINUTE) : format.days(jump / DAY)}`}
              onPress={() => onAdvance(jump)}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
