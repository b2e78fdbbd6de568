import { addDays } from '@dodam/domain/rules/time';
import { clsx } from 'clsx';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Overlay';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CareSearch } from '@/libs/hooks/care/useCareSearch';
import { useMe } from '@/libs/hooks/useMe';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { USUAL_MINUTES, type CareTime } from '@/libs/utils/careTime';
import { fieldBox } from '@/styles/theme';
import { ChildChips } from './ChildChips';
import { DayPicker } from './DayPicker';
import { LengthRow, StartField } from './TimeFields';

function WhenSheet({ search, onClose }: { search: CareSearch; onClose: () => void }) {
  const t = useFindingText();
  const [month, setMonth] = useState(false);
  const [draft, setDraft] = useState<CareTime>(
    search.time ?? { date: addDays(today(), 1), time: '18:00', minutes: USUAL_MINUTES },
  );
  const apply = (time?: CareTime) => () => {
    search.setTime(time);
    onClose();
  };
  return (
    <Sheet open title={t.search.question} onClose={onClose}>
      <Section
        title={t.search.date}
        action={{ label: month ? t.when.week : t.when.calendar, onPress: () => setMonth(!month) }}
      />
      <DayPicker month={month} selected={draft.date} onSelect={(date) => setDraft({ ...draft, date })} />
      <StartField value={draft} onChange={setDraft} />
      <LengthRow value={draft} onChange={setDraft} />
      {search.children.all.length > 1 && (
        <Stack gap="xs">
          <Text variant="label">{t.request.who}</Text>
          <ChildChips choice={search.children} />
        </Stack>
      )}
      <Button label={t.search.show} onPress={apply(draft)} disabled={!draft.time} />
      {search.time && <Button variant="link" label={t.search.clear} onPress={apply()} />}
    </Sheet>
  );
}

/** The date and time searched for, and the area that the search covers. */
export function WhenCard({ search }: { search: CareSearch }) {
  const t = useFindingText().search;
  const f = useFormat();
  const { neighborhood } = useMe();
  const [open, setOpen] = useState(false);
  const { span } = search;
  const fields = [
    { label: t.date, icon: 'calendar-outline', value: span && f.day(span.startAt) },
    { label: t.time, icon: 'time-outline', value: span && f.timeRange(span.startAt, span.endAt) },
  ] as const;
  return (
    <Card tone="brand">
      <Section large title={t.question} />
      <Row align="stretch" wrap>
        {fields.map(({ label, icon, value }) => (
          <Touchable
            key={icon}
            label={clsx(label, value)}
            onPress={() => setOpen(true)}
            style={[fieldBox, { flexGrow: 1 }]}
          >
            <Icon name={icon} size={18} />
            <Text color={value ? 'text' : 'muted'}>{value ?? label}</Text>
          </Touchable>
        ))}
      </Row>
      {neighborhood && (
        <Row gap="xs">
          <Icon name="location-outline" size={14} color="muted" />
          <Text variant="small" color="muted">
            {t.around(f.neighborhood(neighborhood))}
          </Text>
        </Row>
      )}
      {open && <WhenSheet search={search} onClose={() => setOpen(false)} />}
    </Card>
  );
}
