import { groupDigits } from '@dodam/domain/rules/won';
import pluralize from 'pluralize';

/** For English catalogues: `counted(2, 'child')` is "2 children". */
export const counted = (count: number, noun: string): string =>
  `${groupDigits(count)} ${pluralize(noun, count)}`;
