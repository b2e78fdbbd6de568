/**
 * Runs `lane` several times at once. After a failure it waits for the other lanes, so that nothing is still at work
 * when the caller cleans up. Lanes that loop over one generator share its items, and a failure ends it for all.
 */
export async function inLanes(count: number, lane: (place: number) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  await Promise.all(
    Array.from({ length: count }, (_, place) => lane(place).catch((error) => errors.push(error))),
  );
  if (errors.length > 0) throw errors[0];
}
