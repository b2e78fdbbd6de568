import { useState } from 'react';
import { ChildSheet } from '@/components/account/ChildForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ChildChoice } from '@/libs/hooks/care/useChildChoice';
import { useFindingText } from '@/libs/i18n/care';
import { useFormat } from '@/libs/i18n/format';
import { ChildChips } from '../finding/ChildChips';

export function WhoSection({
  choice,
  onCareCard,
}: {
  choice: ChildChoice;
  onCareCard: (childId: string) => void;
}) {
  const t = useFindingText().request;
  const f = useFormat();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Section title={t.who} />
      <QueryView query={choice.query} skeleton={<Skeleton width="60%" height={44} />}>
        {() => (
          <ChildChips choice={choice}>
            <Chip icon="add" label={t.addChild} onPress={() => setAdding(true)} />
          </ChildChips>
        )}
      </QueryView>
      {choice.chosen.map((child) => {
        const allergies = f.allergens(child.allergens);
        return (
          <Banner
            key={child.id}
            icon="medkit"
            tone={child.hasCareCard ? 'info' : 'warning'}
            action={
              !child.hasCareCard && (
                <Row>
                  <Button variant="link" label={t.writeCard} onPress={() => onCareCard(child.id)} />
                </Row>
              )
            }
          >
            {child.hasCareCard ? t.cardShared(f.childName(child), allergies) : t.noCard(f.childName(child))}
          </Banner>
        );
      })}
      {adding && <ChildSheet bornOnly onSave={choice.add} onClose={() => setAdding(false)} />}
    </>
  );
}
