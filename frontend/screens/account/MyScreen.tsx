import { useState } from 'react';
import { ChildSheet } from '@/components/account/ChildForm';
import { ClockRow } from '@/components/account/ClockRow';
import { ChildTiles } from '@/components/family/ChildTiles';
import { ComingUpCard } from '@/components/family/ComingUpCard';
import { ProfileHead } from '@/components/family/ProfileHead';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChildren, useSaveChild } from '@/libs/hooks/account/useChildren';
import { useInboxBell } from '@/libs/hooks/account/useInbox';
import { advanceClock } from '@/libs/hooks/account/useMoveClock';
import { useFreshMe } from '@/libs/hooks/account/useProfile';
import { useDemo } from '@/libs/hooks/account/useSignIn';
import { useComingUp } from '@/libs/hooks/family/useAccount';
import { useStageSuggestion } from '@/libs/hooks/family/useHousehold';
import { useCareWaiting } from '@/libs/hooks/care/useBookings';
import { useMe } from '@/libs/hooks/useMe';
import { useAccountText } from '@/libs/i18n/account';
import { useFindingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { useFamilyText } from '@/libs/i18n/family';
import { openLink } from '@/libs/stores/link';

export default function MyScreen({ navigation }: ScreenProps<'Tabs'>) {
  const { my } = useAccountText();
  const t = useFamilyText();
  const common = useCommonText();
  const me = useMe();
  const demo = useDemo();
  const children = useChildren();
  const saveChild = useSaveChild();
  const comingUp = useComingUp();
  const suggestion = useStageSuggestion(children.data?.items);
  const waiting = useCareWaiting();
  const savedCaregivers = useFindingText().saved.title;
  const [adding, setAdding] = useState(false);
  useFreshMe();

  return (
    <Screen
      title={common.tabs.my}
      savedAt={comingUp.dataUpdatedAt}
      actions={[
        useInboxBell(),
        { icon: 'settings-outline', label: t.settings.title, onPress: () => navigation.navigate('Settings') },
      ]}
    >
      <ProfileHead user={me} onPress={() => navigation.navigate('Profile')} />
      {me.suspended && <Banner tone="warning">{t.suspended}</Banner>}
      <QueryView query={children} skeleton={<Skeleton height={74} />}>
        {({ items }) => (
          <ChildTiles
            family={items}
            onOpen={(id) => navigation.navigate('Child', { id })}
            onAdd={() => setAdding(true)}
          />
        )}
      </QueryView>
      {suggestion && (
        <Banner
          tone="brand"
          icon="sparkles"
          action={
            <Row gap="xl" wrap>
              <Button needsNetwork variant="link" label={t.suggestion.accept} onPress={suggestion.accept} />
              <Button variant="link" label={t.suggestion.decline} onPress={suggestion.decline} />
            </Row>
          }
        >
          {t.suggestion.question(common.stages[suggestion.stage])}
        </Banner>
      )}
      {comingUp.data && <ComingUpCard {...comingUp.data} onOpen={openLink} />}
      <MenuCard>
        <MenuRow icon="receipt-outline" label={my.orders} onPress={() => navigation.navigate('Orders')} />
        <MenuRow
          icon="calendar-outline"
          label={my.bookings}
          value={waiting > 0 && <Badge>{waiting}</Badge>}
          onPress={() => navigation.navigate('Bookings')}
        />
        <MenuRow icon="heart-outline" label={my.saved} onPress={() => navigation.navigate('Saved')} />
        <MenuRow
          icon="people-outline"
          label={savedCaregivers}
          onPress={() => navigation.navigate('SavedCaregivers')}
        />
        <MenuRow
          icon="location-outline"
          label={t.addresses}
          onPress={() => navigation.navigate('Addresses')}
        />
        <MenuRow
          icon="sparkles-outline"
          label={me.role === 'caregiver' ? my.caregiving : my.earn}
          onPress={() => navigation.navigate('CaregiverHome')}
        />
        {me.role === 'admin' && (
          <MenuRow
            icon="briefcase-outline"
            label={my.operator}
            onPress={() => navigation.navigate('Operator')}
          />
        )}
        <MenuRow
          icon="settings-outline"
          label={t.settings.title}
          note={t.settings.holds}
          onPress={() => navigation.navigate('Settings')}
        />
        {demo?.canMoveClock && <ClockRow onAdvance={advanceClock} />}
      </MenuCard>
      {adding && <ChildSheet onSave={saveChild} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
