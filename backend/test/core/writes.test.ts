import { useApp } from '../support/app';
import { testWrites } from './writes.suite';

testWrites(useApp());
