import { SECOND } from '@dodam/domain/rules/time';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/db';
import { broadcast } from '../../repository/account/installation';
import { nextDealEdge } from '../../repository/shop/deals';

const CHANNEL = 'catalog_edited';
const MAX_ANSWERS = 1000;

/** Answers are dropped together: after a second, when any deal starts or ends, and at an operator's edit. */
interface Edition {
  madeAt: number;
  dealEdge: Promise<number>;
  answers: Map<string, Promise<unknown>>;
}

const editions = new WeakMap<Db, Edition>();
const listening = new WeakMap<Db, Promise<void>>();

/** Without word from other processes, their edits still show within the second. */
function listenOnce(db: Db): Promise<void> {
  const started =
    listening.get(db) ??
    db.driver.listen(CHANNEL, () => editions.delete(db)).catch(() => void listening.delete(db));
  listening.set(db, started);
  return started;
}

async function currentEdition({ db, clock }: Context): Promise<Edition> {
  for (;;) {
    const now = clock.now().getTime();
    let edition = editions.get(db);
    if (!edition || Math.abs(now - edition.madeAt) >= SECOND) {
      const dealEdge = listenOnce(db)
        .then(() => nextDealEdge(db, new Date(now)))
        .catch((error: unknown) => {
          editions.delete(db);
          throw error;
        });
      editions.set(db, (edition = { madeAt: now, dealEdge, answers: new Map() }));
    }
    if (now < (await edition.dealEdge)) return edition;
    if (editions.get(db) === edition) editions.delete(db);
  }
}

/** For answers that are the same for everyone. Callers who ask at once share one read. */
export async function fromCatalogCache<Answer>(
  ctx: Context,
  key: string,
  read: () => Promise<Answer>,
): Promise<Answer> {
  const { answers } = await currentEdition(ctx);
  const known = answers.get(key) as Promise<Answer> | undefined;
  if (known) return known;
  const answer = read();
  if (answers.size < MAX_ANSWERS) answers.set(key, answer);
  answer.catch(() => answers.delete(key));
  return answer;
}

/** Runs an operator's change in a transaction, after which no process serves what it replaced. */
export const editCatalog = <Result>({ db }: Context, edit: () => Promise<Result>) =>
  db.transaction(async () => {
    const result = await edit();
    await broadcast(db, CHANNEL);
    await db.afterCommit(() => void editions.delete(db));
    return result;
  });
