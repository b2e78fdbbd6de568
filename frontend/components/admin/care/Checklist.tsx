import { Checkbox } from '@/components/ui/Choices';
import { MenuCard } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { toggled } from '@/libs/utils/toggled';

export const requiredChecks = ['name', 'adult', 'holder', 'bio'] as const;
export type Check = (typeof requiredChecks)[number] | 'certificate';

interface Props {
  hasCertificate: boolean;
  checked: Check[];
  onChange: (checked: Check[]) => void;
}

export function Checklist({ hasCertificate, checked, onChange }: Props) {
  const t = useCareAdminText().record;
  const checks: Check[] = hasCertificate ? [...requiredChecks, 'certificate'] : [...requiredChecks];
  return (
    <Section title={t.checklist}>
      <MenuCard>
        {checks.map((check) => (
          <Checkbox
            key={check}
            label={t.checks[check]}
            value={checked.includes(check)}
            onChange={() => onChange(toggled(checked, check))}
          />
        ))}
      </MenuCard>
    </Section>
  );
}
