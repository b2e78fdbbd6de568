import { FAULT_MONTHS, RETURN_DAYS } from '@dodam/domain/rules/shop/returns';
import type { Product } from '@dodam/domain/schemas/shop/products';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/textScale';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';

export function ProductFacts({ product }: { product: Product }) {
  const { product: t } = useShopText();
  const format = useFormat();
  const goods = useGoodsText();
  const { ageMinMonths, ageMaxMonths, allergens } = product;
  const scale = useTextScale();
  const passages = [
    { title: t.whyPicked, body: goods.pick(product.pickReason, product.pickReasonEn) },
    { title: t.sellerNotes, body: goods.pick(product.description, product.descriptionEn) },
  ].filter(({ body }) => body);
  const facts = [
    [t.age, (ageMinMonths ?? ageMaxMonths) === null ? null : t.ageRange(ageMinMonths ?? 0, ageMaxMonths)],
    [t.kcNumber, product.kcNumber],
    [t.allergens, allergens && (format.allergens(allergens) || t.noAllergens)],
    [t.returns, t.returnTerms(RETURN_DAYS, FAULT_MONTHS)],
  ];

  return (
    <Stack gap="lg">
      {passages.map(({ title, body }) => (
        <Section key={title} title={title}>
          <Text color="muted" selectable>
            {body}
          </Text>
        </Section>
      ))}
      <Section title={t.facts}>
        <Card>
          {facts.map(([label, value]) => (
            <Row key={label} align="flex-start" wrap>
              <Text color="muted" style={{ width: 88 * scale }}>
                {label}
              </Text>
              <Text selectable style={{ flexGrow: 1, flexBasis: 120 * scale }}>
                {value ?? t.notStated}
              </Text>
            </Row>
          ))}
        </Card>
      </Section>
    </Stack>
  );
}
