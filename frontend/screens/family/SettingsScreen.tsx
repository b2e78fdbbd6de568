import { LanguageRow } from '@/components/account/LanguageRow';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { signMeOut } from '@/libs/hooks/account/useSignIn';
import { downloadMyData } from '@/libs/hooks/family/useAccount';
import { useMe } from '@/libs/hooks/useMe';
import { useAccountText } from '@/libs/i18n/account';
import { useFamilyText } from '@/libs/i18n/family';
import { usePolicyText } from '@/libs/i18n/policies';
import { confirm } from '@/libs/stores/dialog';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const t = useFamilyText();
  const { my } = useAccountText();
  const { pages } = usePolicyText();
  const { authId } = useMe();

  async function signOut() {
    if (await confirm({ title: my.signOutQuestion, message: my.signOutNote, action: my.signOut }))
      await signMeOut();
  }

  return (
    <Screen title={t.settings.title}>
      <MenuCard>
        <MenuRow
          icon="person-outline"
          label={t.profile.title}
          note={authId}
          onPress={() => navigation.navigate('Profile')}
        />
        <MenuRow
          icon="notifications-outline"
          label={t.notices.title}
          onPress={() => navigation.navigate('NoticeSettings')}
        />
        <LanguageRow />
        <MenuRow
          icon="ban-outline"
          label={t.settings.blocked}
          onPress={() => navigation.navigate('Blocks')}
        />
      </MenuCard>
      <MenuCard>
        {Object.entries(pages).map(([name, { title }]) => (
          <MenuRow
            key={name}
            icon="document-text-outline"
            label={title}
            onPress={() => navigation.navigate('Policy', { name })}
          />
        ))}
      </MenuCard>
      <MenuCard>
        <MenuRow icon="download-outline" label={t.settings.download} onPress={downloadMyData} />
        <MenuRow icon="log-out-outline" label={my.signOut} onPress={signOut} />
        <MenuRow
          danger
          icon="trash-outline"
          label={t.deletion.title}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuCard>
    </Screen>
  );
}
