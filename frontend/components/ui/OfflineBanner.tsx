import { koreanDate } from '@dodam/domain/rules/time';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { useSettings } from '@/libs/stores/settings';
import { Banner } from './Banner';

export interface OfflineDetails {
  /** When what is on screen was fetched: a query's `dataUpdatedAt`. */
  savedAt?: number;
  /** What cannot be done here until the connection is back. */
  offlineNote?: string;
}

export function OfflineBanner({ savedAt, offlineNote }: OfflineDetails) {
  const t = useCommonText();
  const format = useFormat();
  // The cache notes the phone's time, which may be wrong.
  const offset = useSettings((settings) => settings.clockOffset);
  const at = savedAt && savedAt + offset;
  const when = at && (koreanDate(at) === today() ? format.time(at) : format.dateTime(at));
  return (
    <Banner tone="warning" icon="cloud-offline-outline" title={t.offline}>
      {when ? `${t.savedAt(when)} ` : ''}
      {offlineNote ?? t.offlineNote}
    </Banner>
  );
}
