import { noticeKinds } from '@dodam/domain/schemas/account/inbox';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choices';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNoticeSettings } from '@/libs/hooks/family/useAccount';
import { askForPush, usePushPermission } from '@/libs/hooks/family/usePush';
import { useFamilyText } from '@/libs/i18n/family';
import { useOnline } from '@/libs/stores/connection';

export default function NoticeSettingsScreen() {
  const { notices: t } = useFamilyText();
  const { query, change } = useNoticeSettings();
  const permission = usePushPermission();
  const disabled = !useOnline();
  const turnOn = permission === 'denied' ? () => Linking.openSettings() : askForPush;

  return (
    <Screen title={t.title}>
      {permission && permission !== 'granted' && (
        <Banner
          action={permission !== 'unsupported' && <Button variant="link" label={t.turnOn} onPress={turnOn} />}
        >
          {t.permission[permission]}
        </Banner>
      )}
      <Text color="muted">{t.note}</Text>
      <QueryView query={query}>
        {({ muted, marketing }) => (
          <>
            <Card>
              {noticeKinds.map((kind) => (
                <SwitchRow
                  key={kind}
                  label={t.kinds[kind]}
                  note={kind === 'deal' || kind === 'stock' ? t.quiet : undefined}
                  disabled={disabled}
                  value={!muted.includes(kind)}
                  onChange={(on) =>
                    change({
                      marketing,
                      muted: on ? muted.filter((other) => other !== kind) : [...muted, kind],
                    })
                  }
                />
              ))}
            </Card>
            <Card>
              <SwitchRow
                label={t.marketing}
                disabled={disabled}
                value={marketing}
                onChange={(on) => change({ muted, marketing: on })}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
