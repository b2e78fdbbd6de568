import { Banner } from '@/components/ui/Banner';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useAudit } from '@/libs/hooks/account/useAudit';
import { useAccountText } from '@/libs/i18n/account';
import { CareMenu } from './care/CareMenu';

export default function OperatorScreen() {
  const t = useAccountText();
  const audit = useAudit();
  const problems = audit.data?.problems;
  return (
    <Screen wide title={t.my.operator}>
      <CareMenu />
      <MenuCard>
        <MenuRow icon="calculator-outline" label={t.audit.run} onPress={() => audit.mutateAsync({})} />
      </MenuCard>
      {problems && (
        <Banner tone={problems.length > 0 ? 'error' : 'good'}>{problems.join('\n') || t.audit.clean}</Banner>
      )}
    </Screen>
  );
}
