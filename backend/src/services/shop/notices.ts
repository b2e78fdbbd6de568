import type { Localized } from '@dodam/domain/rules/language';
import { inLanguage } from '@dodam/domain/rules/shop/catalog';
import { formatWon } from '@dodam/domain/rules/won';
import type { OrderRow } from '../../models/shop/orders';
import type { Awaiting } from '../../repository/shop/interests';
import type { Notice } from '../account/inbox';

const titleOf = (goods: { title: string; titleEn: string | null }): Localized => ({
  en: inLanguage('en', goods.title, goods.titleEn),
  ko: goods.title,
});

// An order is named by its number: what a family buys is not for a lock screen.
const about = (order: OrderRow, title: Localized, body: Localized): Notice[] => [
  {
    userId: order.userId,
    kind: 'order',
    title,
    body: { en: `Order ${order.number}: ${body.en}`, ko: `주문 ${order.number}: ${body.ko}` },
    link: `/orders/${order.id}`,
  },
];

const refunding = (amount: number): Localized => ({
  en: `${formatWon(amount, 'en')} is being refunded.`,
  ko: `${formatWon(amount, 'ko')}을 환불해 드려요.`,
});

const NOT_CHARGED = { en: 'nothing was charged.', ko: '결제된 금액은 없어요.' };

export const orderNotices = {
  paid: (order: OrderRow) =>
    about(
      order,
      { en: 'Your payment went through', ko: '결제가 완료됐어요' },
      { en: 'we are getting it ready.', ko: '상품을 준비하고 있어요.' },
    ),
  declined: (order: OrderRow) =>
    about(order, { en: 'Your payment did not go through', ko: '결제가 되지 않았어요' }, NOT_CHARGED),
  expired: (order: OrderRow) =>
    about(
      order,
      { en: 'Your unpaid order was cancelled', ko: '결제 시간이 지나 주문이 취소됐어요' },
      NOT_CHARGED,
    ),
  shipped: (order: OrderRow, carrier: string) =>
    about(
      order,
      { en: 'Your order is on its way', ko: '상품이 출발했어요' },
      { en: `sent with ${carrier}.`, ko: `${carrier}에서 배송 중이에요.` },
    ),
  delivered: (order: OrderRow) =>
    about(
      order,
      { en: 'Your order is marked as delivered', ko: '배송 완료로 처리됐어요' },
      { en: 'tell other parents how it was.', ko: '다른 부모님께 후기를 들려주세요.' },
    ),
  cancelled: (order: OrderRow) =>
    about(order, { en: 'We had to cancel your order', ko: '주문이 취소됐어요' }, refunding(order.total)),
  refunded: (order: OrderRow, amount: number) =>
    about(order, { en: 'Your order is being refunded', ko: '환불이 접수됐어요' }, refunding(amount)),
  returnApproved: (order: OrderRow, amount: number) =>
    about(order, { en: 'Your return was accepted', ko: '반품이 승인됐어요' }, refunding(amount)),
  returnRejected: (order: OrderRow) =>
    about(
      order,
      { en: 'We could not accept your return', ko: '반품이 승인되지 않았어요' },
      { en: 'open it to see why.', ko: '사유를 확인해 주세요.' },
    ),
};

export const recallNotice = (
  buyer: { userId: string; orderId: string },
  product: Parameters<typeof titleOf>[0],
  notice: string,
): Notice => ({
  userId: buyer.userId,
  kind: 'order',
  title: { en: `Recall: ${titleOf(product).en}`, ko: `리콜 안내: ${product.title}` },
  body: { en: notice, ko: notice },
  link: `/orders/${buyer.orderId}`,
});

export const restockNotice = (alert: Awaiting): Notice => ({
  userId: alert.userId,
  kind: 'stock',
  title: { en: 'Back in stock', ko: '기다리던 상품이 다시 들어왔어요' },
  body: titleOf(alert),
  link: `/products/${alert.productId}`,
});

export const dealNotice = (reminder: Awaiting & { dealPrice: number }): Notice => ({
  userId: reminder.userId,
  kind: 'deal',
  title: { en: 'Your deal has started', ko: '기다리던 특가가 시작됐어요' },
  body: {
    en: `${titleOf(reminder).en} for ${formatWon(reminder.dealPrice, 'en')}`,
    ko: `${reminder.title} ${formatWon(reminder.dealPrice, 'ko')}`,
  },
  link: `/products/${reminder.productId}`,
});
