import { countUnread, listInbox, markRead } from '@dodam/domain/endpoints/account/inbox';
import { SECOND } from '@dodam/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useCommonText } from '@/libs/i18n/common';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';

export const useInbox = () => usePagedQuery(listInbox, {}, { keep: true });

export const useMarkRead = () => useApiMutation(markRead, { refreshes: [listInbox, countUnread] });

/** A header action: `<Screen actions={[useInboxBell()]}>`. */
export function useInboxBell() {
  const navigation = useNavigation();
  const { data } = useApiQuery(countUnread, {}, { keep: true, refetchInterval: 30 * SECOND });
  return {
    icon: 'notifications-outline',
    label: useCommonText().notifications,
    count: data?.unread,
    onPress: () => navigation.navigate('Inbox'),
  } as const;
}
