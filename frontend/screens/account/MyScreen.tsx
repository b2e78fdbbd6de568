import { ClockRow } from '@/components/account/ClockRow';
import { LanguageRow } from '@/components/account/LanguageRow';
import { Avatar } from '@/components/ui/Avatar';
import { Row, Stack } from '@/components/ui/Layout';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useInboxBell } from '@/libs/hooks/account/useInbox';
import { advanceClock } from '@/libs/hooks/account/useMoveClock';
import { signMeOut, useDemo } from '@/libs/hooks/account/useSignIn';
import { useMe } from '@/libs/hooks/useMe';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { confirm } from '@/libs/stores/dialog';
import { openLink } from '@/libs/stores/link';

export default function MyScreen() {
  const { my: t } = useAccountText();
  const common = useCommonText();
  const format = useFormat();
  const me = useMe();
  const demo = useDemo();

  async function signOut() {
    if (await confirm({ title: t.signOutQuestion, message: t.signOutNote, action: t.signOut }))
      await signMeOut();
  }

  return (
    <Screen title={common.tabs.my} actions={[useInboxBell()]}>
      <Row gap="md">
        <Avatar name={me.nickname} size={64} />
        <Stack gap="none" grow>
          <Text variant="title">{me.nickname}</Text>
          <Text variant="small" color="muted">
            {me.neighborhood && format.neighborhood(me.neighborhood)} · {me.stage && common.stages[me.stage]}
          </Text>
        </Stack>
      </Row>
      <MenuCard>
        <MenuRow icon="receipt-outline" label={t.orders} onPress={() => openLink('/orders')} />
        <MenuRow icon="calendar-outline" label={t.bookings} onPress={() => openLink('/bookings')} />
        <MenuRow icon="heart-outline" label={t.saved} onPress={() => openLink('/saved')} />
        <MenuRow
          icon="sparkles-outline"
          label={me.role === 'caregiver' ? t.caregiving : t.earn}
          onPress={() => openLink('/caregiver')}
        />
        {me.role === 'admin' && (
          <MenuRow icon="briefcase-outline" label={t.operator} onPress={() => openLink('/admin')} />
        )}
      </MenuCard>
      <MenuCard>
        <LanguageRow />
        {demo?.canMoveClock && <ClockRow onAdvance={advanceClock} />}
        <MenuRow icon="log-out-outline" label={t.signOut} onPress={signOut} />
      </MenuCard>
    </Screen>
  );
}
