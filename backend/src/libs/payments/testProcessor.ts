import type { Db } from '../../core/database/db';
import { findBookEntry, writeBookEntry } from '../../repository/money/testBooks';
import type { Outcome, Processor } from './port';

const METHODS = [
  { id: 'test_approve', en: 'Test card (approves)', ko: '테스트 카드 (승인)' },
  { id: 'test_decline', en: 'Test card (declines)', ko: '테스트 카드 (거절)' },
];

/** The demo's processor. It answers at once and keeps its own books, apart from the ledger. */
export function testProcessor(db: Db): Processor {
  const outcome = (key: string, status: Outcome['status']): Outcome =>
    status === 'approved' ? { status, ref: `test_${key}` } : { status };

  const enter = async (key: string, status: 'approved' | 'declined' | 'voided', amount: number) =>
    outcome(key, await writeBookEntry(db, { key, status, amount }));

  return {
    methods: async (_userId, language) =>
      METHODS.map((method) => ({ id: method.id, label: method[language] })),
    methodPage: async () => null,
    charge: ({ key, method, amount }) =>
      enter(key, method === 'test_approve' ? 'approved' : 'declined', amount),
    lookUp: async (key) => outcome(key, (await findBookEntry(db, key))?.status ?? 'unknown'),
    void: (key) => enter(key, 'voided', 0),
    refund: ({ key, amount }) => enter(key, 'approved', -amount),
    payOut: ({ key, amount }) => enter(key, 'approved', -amount),
  };
}
