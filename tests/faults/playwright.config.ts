import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

// A killed worker's successor starts cold.
export default defineConfig(browserTests, { testDir: '.', timeout: 600_000, expect: { timeout: 120_000 } });
