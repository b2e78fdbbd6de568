import { PolicyText } from '@/components/family/Policy';
import { Screen } from '@/components/ui/Screen';
import { useBusiness } from '@/libs/hooks/family/useAccount';
import { usePolicyText, type PolicyName } from '@/libs/i18n/policies';

export default function PolicyScreen({ route }: ScreenProps<'Policy'>) {
  const { pages } = usePolicyText();
  const name = (Object.hasOwn(pages, route.params.name) ? route.params.name : 'terms') as PolicyName;
  return (
    <Screen title={pages[name].title}>
      <PolicyText name={name} business={useBusiness()} />
    </Screen>
  );
}
