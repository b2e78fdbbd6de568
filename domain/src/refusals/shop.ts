import { formatWon } from '../rules/won';
import { invalidInput, invalidState, limitReached, Refusal } from './common';

/** `lines` names what cannot be bought, when that is known. */
export const outOfStock = (lines: readonly { productId: string; optionId: string | null }[] = []) =>
  new Refusal(
    409,
    'out_of_stock',
    { en: 'Out of stock', ko: '품절된 상품이 있어요' },
    { lines: lines.map(({ productId, optionId }) => ({ productId, optionId })) },
  );

export const dealLimit = (productId: string, limit: number, allowance: number) =>
  new Refusal(
    409,
    'deal_limit',
    {
      en: `This deal has a limit of ${limit} per person. ${
        allowance > 0
          ? `You can buy ${allowance}${allowance < limit ? ' more' : ''}.`
          : 'You have reached it.'
      }`,
      ko: `이 특가는 1인당 ${limit}개까지 살 수 있어요. ${
        allowance > 0 ? `수량을 ${allowance}개 이하로 줄여 주세요.` : '이미 한도만큼 구매하셨어요.'
      }`,
    },
    { productId, limit, allowance },
  );

export const priceChanged = (expectedTotal: number, total: number) =>
  new Refusal(
    409,
    'price_changed',
    {
      en: `The total has changed from ${formatWon(expectedTotal, 'en')} to ${formatWon(total, 'en')}. Please confirm the new price.`,
      ko: `결제 금액이 ${formatWon(expectedTotal, 'ko')}에서 ${formatWon(total, 'ko')}으로 바뀌었어요. 새 금액을 확인해 주세요.`,
    },
    { expectedTotal, total },
  );

export const nothingToOrder = () =>
  invalidInput({ en: 'Your cart is empty.', ko: '장바구니가 비어 있어요.' });

export const cartChanged = () =>
  invalidInput(
    { en: 'Your cart has changed. Please check it again.', ko: '장바구니가 바뀌었어요. 다시 확인해 주세요.' },
    'itemIds',
  );

export const orderTooLarge = (max: number) =>
  limitReached({
    en: `One order can come to at most ${formatWon(max, 'en')}.`,
    ko: `한 번에 ${formatWon(max, 'ko')}까지 주문할 수 있어요.`,
  });

export const optionNeeded = () =>
  invalidInput({ en: "Choose one of this product's options.", ko: '상품의 옵션을 골라 주세요.' }, 'optionId');

export const tooManyUnits = (max: number) =>
  invalidInput(
    { en: `You can have up to ${max} of one item.`, ko: `한 상품은 ${max}개까지 담을 수 있어요.` },
    'qty',
  );

export const cartFull = (max: number) =>
  limitReached({
    en: `Your cart can hold up to ${max} different items.`,
    ko: `장바구니에는 ${max}가지까지 담을 수 있어요.`,
  });

export const holdEnded = () =>
  invalidState({
    en: 'The time to pay for this order has run out. Nothing was charged. Please order again.',
    ko: '결제 가능 시간이 지났어요. 결제된 금액은 없어요. 다시 주문해 주세요.',
  });

export const paymentUnderway = () =>
  invalidState({
    en: 'We are still confirming your last payment. Please try again in a moment.',
    ko: '이전 결제를 확인하고 있어요. 잠시 후 다시 시도해 주세요.',
  });

export const productRecalled = () =>
  invalidState({
    en: 'A recalled product cannot be sold or sent.',
    ko: '리콜된 상품은 판매하거나 발송할 수 없어요.',
  });

export const returnTooLate = (days: number, faultMonths: number) =>
  invalidState({
    en: `A return must be asked for within ${days} days of delivery, or ${faultMonths} months for a fault.`,
    ko: `반품은 배송 완료 후 ${days}일(상품 하자는 ${faultMonths}개월) 안에 신청할 수 있어요.`,
  });

export const returnTooMany = () =>
  invalidInput(
    { en: 'That is more than is left to return.', ko: '반품할 수 있는 수량보다 많아요.' },
    'lines',
  );

export const returnIsOpen = () =>
  invalidState({
    en: "Decide this order's open return first.",
    ko: '이 주문의 반품 요청을 먼저 처리해 주세요.',
  });

export const reviewNeedsDelivery = () =>
  invalidState({
    en: 'You can review a product once your order has been delivered.',
    ko: '배송이 완료된 상품만 후기를 쓸 수 있어요.',
  });

export const dealNotCheaper = (field: 'price' | 'dealPrice') =>
  invalidInput(
    { en: 'A deal price must be below the list price.', ko: '특가는 정가보다 낮아야 해요.' },
    field,
  );

export const dealEndsTooEarly = () =>
  invalidInput(
    { en: 'A deal must end after it starts.', ko: '종료 시각은 시작 시각보다 뒤여야 해요.' },
    'endsAt',
  );

export const dealsOverlap = () =>
  invalidInput(
    {
      en: 'This product already has a deal in that period.',
      ko: '그 기간에는 이 상품의 다른 특가가 있어요.',
    },
    'startsAt',
  );

export const dealAlreadyStarted = () =>
  invalidState({
    en: 'Once a deal has started, only its end can be changed.',
    ko: '이미 시작한 특가는 종료 시각만 바꿀 수 있어요.',
  });

export const skuTaken = () =>
  invalidInput({ en: 'Another product has this SKU.', ko: '같은 SKU의 상품이 이미 있어요.' }, 'sku');

export const ageRangeReversed = () =>
  invalidInput(
    { en: 'The oldest age cannot be below the youngest.', ko: '최대 월령은 최소 월령보다 작을 수 없어요.' },
    'ageMaxMonths',
  );

export const unknownOption = () =>
  invalidInput(
    {
      en: 'One of these options is not on this product. Reload it.',
      ko: '이 상품에 없는 옵션이 있어요. 다시 불러와 주세요.',
    },
    'options',
  );

export const optionsRepeat = () =>
  invalidInput({ en: 'Give each option its own name.', ko: '옵션 이름이 서로 달라야 해요.' }, 'options');

export const stockBelongsToOptions = () =>
  invalidInput(
    { en: "Change this product's stock option by option.", ko: '이 상품의 재고는 옵션별로 바꿔 주세요.' },
    'stockChange',
  );

export const stockOutOfRange = () =>
  invalidInput(
    {
      en: 'That would take stock below 0 or above 10,000,000.',
      ko: '재고는 0개부터 10,000,000개까지여야 해요.',
    },
    'stockChange',
  );
