import { Screen } from '@/components/ui/Screen';
import { useInboxBell } from '@/libs/hooks/account/useInbox';
import { useCommonText } from '@/libs/i18n/common';

export default function FeedScreen() {
  return <Screen title={useCommonText().tabs.community} actions={[useInboxBell()]} />;
}
