import type { Move } from '../moves';

export const caregiverStatuses = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type CaregiverStatus = (typeof caregiverStatuses)[number];

export type CaregiverMoveName = 'apply' | 'approve' | 'reject' | 'suspend';

export const caregiverMoves: Record<
  CaregiverMoveName,
  Move<{ status: CaregiverStatus }, 'caregiver' | 'operator'>
> = {
  apply: { from: ['pending', 'rejected'], to: 'pending', by: ['caregiver'] },
  approve: { from: ['pending', 'suspended'], to: 'approved', by: ['operator'] },
  reject: { from: ['pending'], to: 'rejected', by: ['operator'] },
  suspend: { from: ['approved'], to: 'suspended', by: ['operator'] },
};
