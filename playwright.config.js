import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/globalSetup.ts',
    workers: 1,
    reporter: 'list',
    // Only a stuck test should reach these, even on a slow machine.
    timeout: 180_000,
    expect: { timeout: 15_000 },
    use: { launchOptions: launchOptions(), actionTimeout: 30_000 },
});
