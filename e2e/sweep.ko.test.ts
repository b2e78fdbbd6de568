import { sweepIn } from './support/sweep';

sweepIn('ko');
