import type { Address } from '@dodam/domain/schemas/account/addresses';
import { useState } from 'react';
import { AddressLines } from '@/components/account/AddressLines';
import { AddressSheet } from '@/components/account/AddressSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useAddresses, useSaveAddress } from '@/libs/hooks/account/useAddresses';
import { useRemoveAddress } from '@/libs/hooks/family/useHousehold';
import { useAccountText } from '@/libs/i18n/account';
import { useCommonText } from '@/libs/i18n/common';
import { useFamilyText } from '@/libs/i18n/family';
import { confirm } from '@/libs/stores/dialog';

export default function AddressesScreen() {
  const { address: t, addresses: title } = useFamilyText();
  const { add } = useAccountText().address;
  const common = useCommonText();
  const addresses = useAddresses();
  const save = useSaveAddress();
  const removeAddress = useRemoveAddress();
  const [editing, setEditing] = useState<{ address?: Address }>();

  async function remove({ id }: Address) {
    const sure = await confirm({
      title: t.removeQuestion,
      message: t.removeNote,
      action: common.delete,
      danger: true,
    });
    if (sure) await removeAddress.mutateAsync({ params: { id } });
  }

  return (
    <Screen
      title={title}
      savedAt={addresses.dataUpdatedAt}
      footer={<Button needsNetwork label={add} onPress={() => setEditing({})} />}
    >
      <QueryView query={addresses}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="location-outline" title={t.empty} note={t.emptyNote} />
          ) : (
            items.map((address) => (
              <Card key={address.id}>
                <AddressLines address={address} />
                <ButtonRow>
                  <Button
                    grow
                    small
                    needsNetwork
                    variant="secondary"
                    label={common.edit}
                    onPress={() => setEditing({ address })}
                  />
                  <Button
                    grow
                    small
                    needsNetwork
                    variant="danger"
                    label={common.delete}
                    onPress={() => remove(address)}
                  />
                </ButtonRow>
              </Card>
            ))
          )
        }
      </QueryView>
      {editing && (
        <AddressSheet
          {...editing}
          onSave={(values) => save(values, editing.address?.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
