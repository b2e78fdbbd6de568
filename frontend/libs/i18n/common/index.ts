import { currentLanguage } from '@/libs/stores/settings';
import { catalogue } from '../catalogue';
import { en } from './en';
import { ko } from './ko';

export const useCommonText = catalogue({ en, ko });

/** For code outside a component. */
export const commonNow = () => ({ en, ko })[currentLanguage()];
