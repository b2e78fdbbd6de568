import { describe } from 'vitest';
import { keyRotationSuite } from './keys.suite';

describe('key rotation', keyRotationSuite);
