import type { Business } from '@dodam/domain/endpoints/system';
import { consentVersions } from '@dodam/domain/rules/account/consents';
import { useState } from 'react';
import { AmountRow } from '@/components/ui/AmountRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Overlay';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePolicyText, type PolicyName } from '@/libs/i18n/policies';

interface Seller {
  business: Business | null | undefined;
}

export function PolicyText({ name, business }: Seller & { name: PolicyName }) {
  const t = usePolicyText();
  const fields = Object.keys(t.business) as (keyof Business)[];
  return (
    <>
      {t.pages[name].sections.map(([heading, text]) => (
        <Section key={heading} title={heading}>
          <Text selectable>{text}</Text>
        </Section>
      ))}
      {name !== 'credits' && (
        <Card>
          <Section title={t.seller}>
            {business ? (
              fields.map((field) => (
                <AmountRow key={field} label={t.business[field]} value={business[field]} />
              ))
            ) : (
              <Text color="muted">{t.noSeller}</Text>
            )}
          </Section>
          <Text variant="caption" color="muted">
            {t.version(consentVersions[name])}
          </Text>
        </Card>
      )}
    </>
  );
}

/** For reading the two texts before agreeing to them, without leaving the form. */
export function PolicyLinks({ business }: Seller) {
  const { pages } = usePolicyText();
  const [open, setOpen] = useState<PolicyName>();
  return (
    <Row gap="lg" wrap>
      <Button variant="link" label={pages.terms.title} onPress={() => setOpen('terms')} />
      <Button variant="link" label={pages.privacy.title} onPress={() => setOpen('privacy')} />
      {open && (
        <Sheet open title={pages[open].title} onClose={() => setOpen(undefined)}>
          <PolicyText name={open} business={business} />
        </Sheet>
      )}
    </Row>
  );
}
