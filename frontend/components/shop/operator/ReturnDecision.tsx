import { openMoves } from '@dodam/domain/rules/moves';
import { returnMoves, returnRefund } from '@dodam/domain/rules/shop/returns';
import type { Order, OrderReturn } from '@dodam/domain/schemas/shop/orders';
import { useState } from 'react';
import { ReasonSheet } from '@/components/admin/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useReturnMoves } from '@/libs/hooks/shop/useFulfilment';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { serverNow } from '@/libs/stores/clock';
import { RefundSheet } from './RefundSheet';

interface Props {
  asked: OrderReturn;
  order: Order;
  moves: ReturnType<typeof useReturnMoves>;
}

export function ReturnDecision({ asked, order, moves }: Props) {
  const { returns: t, orders } = useShopOperatorText();
  const { won } = useFormat();
  const [sheet, setSheet] = useState<'approve' | 'reject'>();
  if (!openMoves(returnMoves, asked, 'operator', serverNow()).includes('approve')) return null;

  const params = { id: asked.id };
  const amount = won(returnRefund(order, asked.lines).amount);
  const close = () => setSheet(undefined);

  return (
    <Row wrap justify="flex-end">
      <Button small needsNetwork variant="danger" label={t.reject} onPress={() => setSheet('reject')} />
      <Button small needsNetwork label={t.approve(amount)} onPress={() => setSheet('approve')} />
      {sheet === 'reject' && (
        <ReasonSheet
          title={t.rejectAsk}
          label={orders.reason}
          maxLength={300}
          action={t.reject}
          onSend={(reason) => moves.reject({ params, body: { reason } })}
          onClose={close}
        />
      )}
      {sheet === 'approve' && (
        <RefundSheet
          asksRestock
          title={t.approveAsk(amount)}
          action={t.approveYes}
          onRefund={(body) => moves.approve({ params, body })}
          onClose={close}
        />
      )}
    </Row>
  );
}
