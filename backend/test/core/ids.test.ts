import { validate, version } from 'uuid';
import { afterEach, expect, test, vi } from 'vitest';
import { newId } from '../../src/core/ids';

afterEach(() => vi.restoreAllMocks());

test('ids rise, also within a millisecond and when the clock steps back', () => {
  const start = Date.now();
  const now = vi.spyOn(Date, 'now');
  const ids = [0, 1, -5, 2].flatMap((step) => {
    now.mockReturnValue(start + step);
    return Array.from({ length: 500 }, newId);
  });
  expect(ids.every((id) => validate(id) && version(id) === 7)).toBe(true);
  expect([...new Set(ids)].sort()).toEqual(ids);
  expect(new Set(ids.map((id) => id.slice(-10))).size).toBeGreaterThan(1990);
});
