import { defineConfig } from 'vitest/config';

// Files named *.test.tsx render screens and run in jest-expo.
export default defineConfig({
  test: { include: ['**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
