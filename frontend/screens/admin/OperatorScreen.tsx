import { StyleSheet, View } from 'react-native';
import { DeskOverview, type Tile } from '@/components/admin/DeskOverview';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Layout';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAudit } from '@/libs/hooks/account/useAudit';
import { useDeskSummary } from '@/libs/hooks/admin/useDesk';
import { useAccountText } from '@/libs/i18n/account';
import { useDeskText } from '@/libs/i18n/desk';
import { openLink } from '@/libs/stores/link';
import { ShopMenu } from '@/screens/shop/operator/ShopMenu';
import { CareMenu } from './care/CareMenu';

const TILES: Tile[] = [
  { name: 'ordersToShip', icon: 'cube-outline', link: '/admin/orders' },
  { name: 'returns', icon: 'return-down-back-outline', link: '/admin/returns' },
  { name: 'applications', icon: 'person-add-outline', link: '/admin/caregivers' },
  { name: 'problems', icon: 'alert-circle-outline', link: '/admin/problems' },
  { name: 'failedRefunds', icon: 'card-outline', link: '/admin/refunds' },
  { name: 'failedPayouts', icon: 'wallet-outline', link: '/admin/payouts?status=failed' },
  { name: 'reports', icon: 'flag-outline', link: '/admin/reports' },
];

export default function OperatorScreen({ navigation: { navigate } }: ScreenProps<'Operator'>) {
  const t = useAccountText();
  const desk = useDeskText();
  const summary = useDeskSummary();
  const audit = useAudit();
  const problems = audit.data?.problems;
  return (
    <Screen wide title={t.my.operator}>
      <QueryView query={summary}>
        {(data) => <DeskOverview summary={data} tiles={TILES} onOpen={openLink} />}
      </QueryView>
      <Row wrap gap="md" align="flex-start">
        <View style={styles.menu}>
          <ShopMenu />
        </View>
        <View style={styles.menu}>
          <CareMenu />
        </View>
        <View style={styles.menu}>
          <Section title={desk.home.tools}>
            <MenuCard>
              <MenuRow
                icon="cloud-upload-outline"
                label={desk.sheet.title}
                onPress={() => navigate('CatalogImport')}
              />
              <MenuRow icon="ban-outline" label={desk.members.title} onPress={() => navigate('Suspended')} />
              <MenuRow icon="reader-outline" label={desk.log.title} onPress={() => navigate('OperatorLog')} />
              <MenuRow icon="calculator-outline" label={t.audit.run} onPress={() => audit.mutateAsync({})} />
            </MenuCard>
            {problems && (
              <Banner tone={problems.length > 0 ? 'error' : 'good'}>
                {problems.join('\n') || t.audit.clean}
              </Banner>
            )}
          </Section>
        </View>
      </Row>
    </Screen>
  );
}

// The menus stand side by side on a desktop.
const styles = StyleSheet.create({ menu: { flexGrow: 1, flexShrink: 1, flexBasis: 280 } });
