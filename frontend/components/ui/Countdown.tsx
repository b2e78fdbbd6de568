import type { Instant } from '@dodam/domain/rules/time';
import { useSecondsUntil } from '@/libs/hooks/useClock';
import { useFormat } from '@/libs/i18n/format';
import { Text } from './Text';

/** The time left by the server's clock. Put it inside a `Text`, `Badge` or `Banner`; a tick redraws only this. */
export function Countdown({
  until,
  wording = String,
}: {
  until: Instant;
  wording?: (left: string) => string;
}) {
  const left = useFormat().countdown(useSecondsUntil(until));
  return (
    <Text testID="countdown" style={{ fontVariant: ['tabular-nums'] }}>
      {wording(left)}
    </Text>
  );
}
