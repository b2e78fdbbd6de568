import { sweepIn } from './support/sweep';

sweepIn('en');
