import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/s3/*.test.ts'], testTimeout: 60_000, hookTimeout: 120_000 },
});
