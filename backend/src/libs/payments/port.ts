import type { Language } from '@dodam/domain/rules/language';
import type { PaymentMethod } from '@dodam/domain/schemas/money/payments';

/** `pending` is the only outcome that can still change. `unknown` means that the key was never seen. */
export type Outcome =
  { status: 'approved'; ref: string } | { status: 'declined' | 'voided' | 'pending' | 'unknown' };

/** A repeated `key` gives its first outcome and moves no more money. A call that throws may still have acted. */
export interface Processor {
  methods(userId: string, language: Language): Promise<PaymentMethod[]>;
  /** Where this person adds a method, so that card numbers never reach us. */
  methodPage(userId: string, language: Language): Promise<string | null>;
  charge(request: { key: string; userId: string; method: string; amount: number }): Promise<Outcome>;
  lookUp(key: string): Promise<Outcome>;
  /** Makes sure that the key never charges, unless it already has, and answers with how it ended. */
  void(key: string): Promise<Outcome>;
  refund(request: { key: string; chargeKey: string; amount: number }): Promise<Outcome>;
  payOut(request: {
    key: string;
    amount: number;
    account: { bank: string; number: string; holder: string };
  }): Promise<Outcome>;
}
