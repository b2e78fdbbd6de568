import { openMoves } from '@dodam/domain/rules/moves';
import { returnMoves, returnRefund } from '@dodam/domain/rules/shop/returns';
import type { Order, OrderReturn } from '@dodam/domain/schemas/shop/orders';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useReturnMoves } from '@/libs/hooks/shop/useFulfilment';
import { useFormat } from '@/libs/i18n/format';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { serverNow } from '@/libs/stores/clock';
import { askText } from '@/libs/stores/dialog';
import { RefundSheet } from './RefundSheet';

interface Props {
  asked: OrderReturn;
  order: Order;
  moves: ReturnType<typeof useReturnMoves>;
}

export function ReturnDecision({ asked, order, moves }: Props) {
  const { returns: t, orders } = useShopOperatorText();
  const { won } = useFormat();
  const [approving, setApproving] = useState(false);
  if (!openMoves(returnMoves, asked, 'operator', serverNow()).includes('approve')) return null;

  const params = { id: asked.id };
  const amount = won(returnRefund(order, asked.lines).amount);

  async function reject() {
    const field = { label: orders.reason, maxLength: 300 };
    const reason = await askText({ title: t.rejectAsk, action: t.reject, danger: true, field });
    if (reason !== null) await moves.reject({ params, body: { reason } });
  }

  return (
    <Row align="stretch">
      <Button grow small needsNetwork variant="danger" label={t.reject} onPress={reject} />
      <Button grow small needsNetwork label={t.approve(amount)} onPress={() => setApproving(true)} />
      {approving && (
        <RefundSheet
          asksRestock
          title={t.approveAsk(amount)}
          action={t.approveYes}
          onRefund={(body) => moves.approve({ params, body })}
          onClose={() => setApproving(false)}
        />
      )}
    </Row>
  );
}
