import { profileNeeded, suspended } from '@dodam/domain/refusals/account';
import type { Role, Stage } from '@dodam/domain/schemas/account/users';

/** Who is calling, read afresh for each call, so that sign-out, suspension and deletion act at once. */
export interface Actor {
  id: string;
  sessionId: string;
  role: Role;
  nickname: string;
  stage: Stage | null;
  neighborhoodId: string | null;
  suspendedAt: Date | null;
}

export function withProfile(actor: Actor): Actor & { stage: Stage; neighborhoodId: string } {
  const { stage, neighborhoodId } = actor;
  if (stage === null || neighborhoodId === null) throw profileNeeded();
  return { ...actor, stage, neighborhoodId };
}

/** For posting and booking. */
export function inGoodStanding(actor: Actor): ReturnType<typeof withProfile> {
  if (actor.suspendedAt) throw suspended();
  return withProfile(actor);
}
