import type { FamilyWarning } from '@dodam/domain/rules/shop/family';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';

export function FamilyWarnings({ warnings }: { warnings: FamilyWarning[] }) {
  const { warnings: t } = useShopText();
  const format = useFormat();
  return warnings.map((warning) => {
    const name = format.childName({ name: warning.childName });
    const key = warning.kind + warning.childId;
    return warning.kind === 'allergy' ? (
      <Banner key={key} tone="error" icon="medkit" title={t.allergy(name)}>
        {t.contains(format.allergens(warning.allergens))}
      </Banner>
    ) : (
      <Banner key={key} tone="warning" title={t.tooYoung(name, format.months(warning.months))}>
        {t.madeFor(format.months(warning.fromMonths))}
      </Banner>
    );
  });
}
