import { emptyCareCard } from '@dodam/domain/rules/account/careCards';
import type { Cipher } from '../../libs/cipher';
import type { ChildRow } from '../../models/account/household';

export const careCardAnswer = (cipher: Cipher, child: ChildRow) => ({
  ...(child.sealedCard ? cipher.open(child.sealedCard) : emptyCareCard),
  childId: child.id,
  version: child.cardVersion,
  updatedAt: child.cardUpdatedAt,
});

export const childAnswer = (cipher: Cipher, child: ChildRow) => ({
  ...child,
  allergens: careCardAnswer(cipher, child).allergens,
  hasCareCard: child.sealedCard !== null,
});
