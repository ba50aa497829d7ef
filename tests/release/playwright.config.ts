import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

// Each test installs packages and builds from nothing.
export default defineConfig(browserTests, { testDir: '.', timeout: 1_800_000 });
