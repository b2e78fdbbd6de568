import { KeptSheetRows } from '@/components/care/session/KeptSheetRows';
import { useInboxBell } from '@/libs/hooks/account/useInbox';
import { useCareWaiting } from '@/libs/hooks/care/useBookings';
import { useCareSearch } from '@/libs/hooks/care/useCareSearch';
import { useKeptSheets } from '@/libs/hooks/care/useKeptSheets';
import { useBookingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { SearchFrame } from './SearchFrame';

export default function CareSearchScreen({ navigation }: ScreenProps<'Tabs'>) {
  const t = useBookingText().list;
  const { tabs } = useCommonText();
  const count = useCareWaiting();
  const { sheets } = useKeptSheets();
  return (
    <SearchFrame
      title={tabs.care}
      leading={{
        icon: 'calendar-outline',
        label: t.title,
        count,
        onPress: () => navigation.navigate('Bookings'),
      }}
      actions={[useInboxBell()]}
      search={useCareSearch()}
    >
      <KeptSheetRows sheets={sheets} onOpen={(id) => navigation.navigate('CareSheet', { id })} />
    </SearchFrame>
  );
}
