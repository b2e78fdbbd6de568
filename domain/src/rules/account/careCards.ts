import type { CareCardContent } from '../../schemas/account/children';

export const emptyCareCard: CareCardContent = {
  allergens: [],
  allergyNotes: '',
  medicine: '',
  routine: '',
  comfort: '',
  emergencyContact: null,
};

export const hasHealthNotes = (
  card: Pick<CareCardContent, 'allergens' | 'allergyNotes' | 'medicine'>,
): boolean => card.allergens.length > 0 || card.allergyNotes !== '' || card.medicine !== '';
