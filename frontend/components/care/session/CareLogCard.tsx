import { canWriteLog } from '@dodam/domain/rules/care/sharing';
import type { LogEntry } from '@dodam/domain/schemas/care/sessions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import type { BookingView } from '@/libs/hooks/care/useBookingView';
import type { CareLog } from '@/libs/hooks/care/useCareLog';
import { useSessionText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { space } from '@/styles/theme';
import { LogButtons, logIcons } from './LogButtons';

const PHOTO_WIDTH = 280;

/** What happened during the session, newest first. The caregiver adds to it while the session runs. */
export function CareLogCard({ view: { booking, side, now }, log }: { view: BookingView; log: CareLog }) {
  const t = useSessionText().log;
  const common = useCommonText();
  const f = useFormat();
  const { query } = log;
  if (!booking.startedAt) return null;
  const writing = canWriteLog(booking, side, now);
  const arrival = { title: t.arrived(booking.caregiver.nickname), note: f.time(booking.startedAt) };

  const stepOf = ({ id, kind, note, photoUrl, createdAt }: LogEntry, index: number): TimelineStep => ({
    icon: logIcons[kind],
    title: t.entries[kind],
    note: [f.time(createdAt), note].filter(Boolean).join(' · '),
    extra: (
      <>
        {photoUrl && (
          <Stack style={{ marginTop: space.sm, maxWidth: PHOTO_WIDTH }}>
            <Picture url={photoUrl} width={PHOTO_WIDTH} fluid ratio={4 / 3} label={t.photo} />
          </Stack>
        )}
        {writing && index === 0 && (
          <Row>
            <Button needsNetwork variant="link" label={t.takeBack} onPress={() => log.remove(id)} />
          </Row>
        )}
      </>
    ),
  });

  return (
    <Section title={t.title}>
      {writing && <LogButtons onAdd={log.add} />}
      <Card gap="md">
        <QueryView query={query} skeleton={<Skeleton height={72} />}>
          {(entries) => (
            <>
              <Timeline steps={[...entries.map(stepOf), ...(query.hasNextPage ? [] : [arrival])]} />
              {entries.length === 0 && side === 'parent' && booking.status === 'in_progress' && (
                <Text variant="small" color="muted">
                  {t.waiting}
                </Text>
              )}
            </>
          )}
        </QueryView>
        {query.hasNextPage && (
          <Button variant="link" label={common.seeAll} onPress={() => query.fetchNextPage()} />
        )}
      </Card>
    </Section>
  );
}
