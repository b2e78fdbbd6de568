import type { OrderStatus } from '@dodam/domain/rules/shop/orders';
import { Badge } from '@/components/ui/Badge';
import { useOrderText } from '@/libs/i18n/shop/buying';
import type { Tone } from '@/styles/theme';

export const orderTones: Record<OrderStatus, Tone> = {
  pending_payment: 'warning',
  paid: 'brand',
  shipped: 'info',
  delivered: 'good',
  cancelled: 'neutral',
  refunded: 'neutral',
};

export const OrderBadge = ({ status }: { status: OrderStatus }) => (
  <Badge tone={orderTones[status]}>{useOrderText().statuses[status]}</Badge>
);
