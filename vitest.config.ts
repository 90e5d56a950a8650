import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts'],
    setupFiles: ['core/test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
