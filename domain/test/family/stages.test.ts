import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestedStage } from '../../src/rules/family/stages';
import { addMonths } from '../../src/rules/time';
import { stages } from '../../src/schemas/account/users';

const TODAY = '2027-01-06';
const aged = (months: number) => ({ birthDate: addMonths(TODAY, -months), dueDate: null });
const expected = { birthDate: null, dueDate: '2027-03-01' };

test.each([
  ['pregnant', [aged(0)], 'newborn'],
  ['pregnant', [expected, aged(3)], undefined],
  ['newborn', [aged(11)], undefined],
  ['newborn', [aged(12), aged(60)], 'toddler'],
  ['toddler', [aged(48)], 'child'],
  // A pregnancy was removed, and an older child remains.
  ['pregnant', [aged(30)], undefined],
  ['pregnant', [], undefined],
])('%s with %j suggests %s', (current, children, next) => {
  expect(suggestedStage(current, children, TODAY)).toBe(next);
});

test('a suggestion only moves forward, and taking it ends the suggesting', () => {
  const children = fc.array(fc.oneof(fc.nat(120).map(aged), fc.constant(expected)), { maxLength: 4 });
  fc.assert(
    fc.property(fc.constantFrom(...stages), children, (current, family) => {
      const next = suggestedStage(current, family, TODAY);
      fc.pre(next !== undefined);
      expect(stages.indexOf(next)).toBeGreaterThan(stages.indexOf(current));
      expect(suggestedStage(next, family, TODAY)).toBeUndefined();
    }),
    { seed: 20270106 },
  );
});
