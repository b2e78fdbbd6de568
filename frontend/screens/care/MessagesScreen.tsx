import { sideOf } from '@dodam/domain/rules/care/bookingMoves';
import { canMessage } from '@dodam/domain/rules/care/sharing';
import { koreanDate, MINUTE } from '@dodam/domain/rules/time';
import { messageInput } from '@dodam/domain/schemas/care/sessions';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Bubble } from '@/components/care/session/Bubble';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormError, FormText } from '@/components/ui/Form';
import { Row, Stack } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBooking } from '@/libs/hooks/care/useBookings';
import { useMessages } from '@/libs/hooks/care/useMessages';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useNow } from '@/libs/hooks/useClock';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useMe } from '@/libs/hooks/useMe';
import { useSessionText } from '@/libs/i18n/care';

function Composer({ onSend }: { onSend: (body: string) => Promise<unknown> }) {
  const t = useSessionText().messages;
  const form = useApiForm(messageInput, { body: '' });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);
  const send = form.submit(async ({ body }) => {
    await onSend(body);
    // What was typed while it was on its way stays.
    const typed = form.getValues('body');
    form.setValue('body', typed.startsWith(body) ? typed.slice(body.length) : typed, { shouldDirty: true });
  });
  return (
    <>
      <FormError control={form.control} />
      <Row>
        <Stack grow>
          <FormText control={form.control} name="body" label={t.label} hideLabel multiline rows={1} />
        </Stack>
        <Button label={t.send} onPress={send} disabled={!isDirty} needsNetwork />
      </Row>
    </>
  );
}

export default function MessagesScreen({ route }: ScreenProps<'BookingMessages'>) {
  const t = useSessionText().messages;
  const me = useMe();
  const now = useNow(MINUTE);
  const {
    query: { data: booking },
    messageCount,
  } = useBooking(route.params.id);
  const { query, send } = useMessages(route.params.id, messageCount);
  const other = booking?.[sideOf(booking, me.id) === 'parent' ? 'caregiver' : 'parent'].nickname || t.title;

  const scroller = useRef<ScrollView>(null);
  const newest = query.data?.[0]?.id;
  useEffect(() => {
    const frame = requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [newest]);

  return (
    <Screen
      title={other}
      scrollRef={scroller}
      footer={
        booking &&
        (canMessage(booking, now) ? (
          <Composer onSend={send} />
        ) : (
          <Text color="muted" align="center">
            {t.closed}
          </Text>
        ))
      }
    >
      {query.hasNextPage && (
        <Button needsNetwork variant="link" label={t.earlier} onPress={() => query.fetchNextPage()} />
      )}
      <QueryView query={query}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState icon="chatbubbles-outline" title={t.empty} note={t.emptyHint} />
          ) : (
            <Stack role="log" gap="sm">
              {[...messages].reverse().map((message, index, all) => (
                <Bubble
                  key={message.id}
                  message={message}
                  mine={message.senderId === me.id}
                  sender={message.senderId === me.id ? t.me : other}
                  firstOfDay={koreanDate(message.createdAt) !== koreanDate(all[index - 1]?.createdAt ?? 0)}
                />
              ))}
            </Stack>
          )
        }
      </QueryView>
    </Screen>
  );
}
