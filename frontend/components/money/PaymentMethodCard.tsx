import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RadioRows } from '@/components/ui/Choices';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { PaymentChoice } from '@/libs/hooks/money/usePaymentChoice';
import { useCommonText } from '@/libs/i18n/common';
import { AddCardPage } from './AddCardPage';

export function PaymentMethodCard({ choice }: { choice: PaymentChoice }) {
  const t = useCommonText();
  return (
    <Card>
      <Section title={t.payWith}>
        <QueryView query={choice.query} skeleton={<Skeleton height={44} />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text color="muted">{t.noPaymentMethod}</Text>
            ) : (
              <RadioRows
                label={t.payWith}
                options={items.map(({ id, label }) => ({ value: id, label }))}
                value={choice.method}
                onChange={choice.choose}
              />
            )
          }
        </QueryView>
        {choice.add && (
          <Button needsNetwork variant="secondary" icon="add" label={t.addCard} onPress={choice.add} />
        )}
      </Section>
      {choice.pageUrl && <AddCardPage url={choice.pageUrl} onClose={choice.stopAdding} />}
    </Card>
  );
}
