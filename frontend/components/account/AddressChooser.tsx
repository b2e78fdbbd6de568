import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RadioRows } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Overlay';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import type { AddressChoice } from '@/libs/hooks/account/useAddresses';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { AddressLines, streetOf } from './AddressLines';
import { AddressSheet } from './AddressSheet';

/** A card with the chosen address, from which another is picked or added. `children` go under it. */
export function AddressChooser({
  title,
  choice,
  children,
}: {
  title: string;
  choice: AddressChoice;
  children?: ReactNode;
}) {
  const { address: t } = useAccountText();
  const { change } = useCommonText();
  const [sheet, setSheet] = useState<'choose' | 'add'>();
  const { address, query } = choice;
  const close = () => setSheet(undefined);
  const add = (
    <Button small needsNetwork variant="secondary" icon="add" label={t.add} onPress={() => setSheet('add')} />
  );

  return (
    <Card>
      <Section
        title={title}
        action={address && { label: change, spoken: t.choose, onPress: () => setSheet('choose') }}
      >
        <QueryView query={query} skeleton={<Skeleton height={60} />}>
          {() => (address ? <AddressLines address={address} /> : add)}
        </QueryView>
      </Section>
      {children}
      <Sheet open={sheet === 'choose'} title={t.choose} onClose={close}>
        <RadioRows
          label={t.choose}
          options={(query.data?.items ?? []).map((saved) => ({
            value: saved.id,
            label: saved.recipient,
            note: streetOf(saved),
          }))}
          value={address?.id}
          onChange={(id) => {
            choice.choose(id);
            close();
          }}
        />
        {add}
      </Sheet>
      {sheet === 'add' && <AddressSheet onSave={choice.add} onClose={close} />}
    </Card>
  );
}
