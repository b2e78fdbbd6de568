import { SECOND } from '@dodam/domain/rules/time';
import { pause } from '@/libs/utils/pause';
import { hasCode } from './errors';

/** Something to pay for: an order, or a booking whose charge is authorised for its acceptance. */
export interface OrderRef<Result> {
  paymentMethod: string;
  /** The call that pays or authorises. Repeating it must act once. */
  submit: (paymentMethod: string) => Promise<Result>;
  /** For a payment that the processor may leave open: how to tell, and how to look again. */
  open?: { isOpen: (result: Result) => boolean; reread: (result: Result) => Promise<Result> };
}

interface Gateway {
  /** Rejects with the refusal, such as `payment_declined`. The result may still be open after a long wait. */
  confirm<Result>(orderRef: OrderRef<Result>): Promise<Result>;
}

const MAX_LOOKS = 20;

/** The one way in which the app pays. A processor that needs a step on the phone would add it here. */
export const PaymentGateway: Gateway = {
  async confirm({ paymentMethod, submit, open }) {
    let result = await submit(paymentMethod).catch(async (error: unknown) => {
      // The reply may be all that was lost. The retry carries the same key, so it learns the outcome.
      if (!hasCode(error, 'unreachable', 'unavailable')) throw error;
      await pause(SECOND);
      return submit(paymentMethod);
    });
    for (let looks = 0; open?.isOpen(result) && looks < MAX_LOOKS; looks++) {
      await pause(SECOND);
      result = await open.reread(result);
    }
    return result;
  },
};
