import { catalogue } from '../catalogue';
import { en } from './en';
import { ko } from './ko';

/** When the terms or the privacy policy change, raise their version in the domain's `consentVersions`. */
export const usePolicyText = catalogue({ en, ko });
export type PolicyName = keyof typeof en.pages;
