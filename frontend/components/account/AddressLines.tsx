import type { AddressSnapshot } from '@dodam/domain/schemas/account/addresses';
import { Badge } from '@/components/ui/Badge';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/libs/i18n/account';

export const streetOf = ({ line1, line2 }: AddressSnapshot): string => (line2 ? `${line1}, ${line2}` : line1);

export function AddressLines({ address }: { address: AddressSnapshot & { isDefault?: boolean } }) {
  const t = useAccountText();
  return (
    <Stack gap="xs">
      <Row wrap>
        <Text variant="label">{address.recipient}</Text>
        {address.isDefault && <Badge>{t.address.isDefault}</Badge>}
      </Row>
      <Text color="muted" selectable>{`${streetOf(address)}\n${address.postcode} · ${address.phone}`}</Text>
    </Stack>
  );
}
