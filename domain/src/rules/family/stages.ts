import { stages, type Stage } from '../../schemas/account/users';
import { ageInMonths, type ChildDates } from '../account/children';

const TODDLER_FROM_MONTHS = 12;
const CHILD_FROM_MONTHS = 48;

function stageOf({ birthDate, dueDate }: ChildDates, today: string): Stage | undefined {
  if (!birthDate) return dueDate ? 'pregnant' : undefined;
  const months = ageInMonths(birthDate, today);
  return months < TODDLER_FROM_MONTHS ? 'newborn' : months < CHILD_FROM_MONTHS ? 'toddler' : 'child';
}

/**
 * The stage to offer once no child is at the current one any more. It only follows a child who has just grown
 * out of that stage, so removing a pregnancy never prompts anything.
 */
export function suggestedStage(
  current: Stage,
  children: readonly ChildDates[],
  today: string,
): Stage | undefined {
  const reached = children.map((child) => stageOf(child, today));
  if (reached.includes(current)) return undefined;
  const later = stages.slice(stages.indexOf(current) + 1, current === 'pregnant' ? 2 : undefined);
  return later.find((stage) => reached.includes(stage));
}
