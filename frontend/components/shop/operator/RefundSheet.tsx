import { z } from 'zod';
import { FormCheckbox, FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useCommonText } from '@/libs/i18n/common';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { refundOrder } from '@dodam/domain/endpoints/shop/adminOrders';

interface Props {
  title: string;
  /** What the buyer gets back. */
  cost?: string;
  action: string;
  /** A cancelled order restocks by itself. */
  asksRestock?: boolean;
  onRefund: (decision: z.input<typeof refundOrder.body>) => Promise<unknown>;
  onClose: () => void;
}

/** The last question before money goes back: for a cancellation, a refund or a return. */
export function RefundSheet({ title, cost, action, asksRestock, onRefund, onClose }: Props) {
  const { orders: t } = useShopOperatorText();
  const { optional } = useCommonText();
  const { control, submit } = useApiForm(refundOrder.body, { reason: '', restock: false });
  const refund = submit((decision) => onRefund(decision).then(onClose));
  return (
    <FormSheet title={title} saveLabel={action} control={control} onSave={refund} onClose={onClose}>
      {cost ? <Text color="muted">{cost}</Text> : null}
      <FormText control={control} name="reason" label={optional(t.reason)} />
      {asksRestock && <FormCheckbox control={control} name="restock" label={t.restock} />}
    </FormSheet>
  );
}
