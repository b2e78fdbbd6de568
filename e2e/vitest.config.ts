import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Vitest starts the largest files first, which would leave the sweeps, small but the slowest, to run alone at the end. */
class SweepsFirst extends BaseSequencer {
  async sort(files: TestSpecification[]) {
    const isSweep = ({ moduleId }: TestSpecification) => Number(moduleId.includes('/sweep.'));
    return (await super.sort(files)).sort((a, b) => isSweep(b) - isSweep(a));
  }
}

export default defineConfig({
  test: {
    name: 'browser',
    root: import.meta.dirname,
    globalSetup: 'support/seeded.ts',
    sequence: { sequencer: SweepsFirst },
    testTimeout: 240_000,
    hookTimeout: 240_000,
    maxWorkers: 2,
    expect: { poll: { timeout: 30_000 } },
  },
});
