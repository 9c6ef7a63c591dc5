import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { getLocale } from '../../src/i18n/locale';
import { type AppDriver, openApp } from '../automation/AppDriver';
import type { PreviewSettings } from '../preview/previewSettings';
import { listLayoutFaults, measureHiddenHeight } from './layoutAudit';
import { parseVariant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
/** Longer than a dialog's fade and than the refresh interval of live figures. */
const SETTLE_MS = 600;

interface Fixtures {
  /** Launches the app in the variant's language. */
  launchApp(settings?: Partial<PreviewSettings>): Promise<AppDriver>;
  openHome(settings?: Partial<PreviewSettings>): Promise<AppDriver>;
  captureViewport(name: string): Promise<void>;
  /** Makes the viewport tall enough to show all of the screen's scrolling content. */
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  launchApp: async ({ page }, provideFixture, { project }) => {
    const { language, textScalePct } = parseVariant(project.name);
    const texts = getLocale(language).i18n.getResourceBundle(language, 'translation');
    // A browser has no system text size. Icons are hidden from screen readers and do not scale.
    const content = `[dir="auto"]:not([aria-hidden]) { zoom: ${textScalePct}% }`;
    page.on('domcontentloaded', () => page.addStyleTag({ content }));
    await provideFixture(settings =>
      openApp(page, { ...settings, languageCodes: [language] }, texts),
    );
  },

  openHome: async ({ launchApp }, provideFixture) => {
    await provideFixture(async settings => {
      const app = await launchApp(settings);
      await app.acceptNotice();
      return app;
    });
  },

  captureViewport: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async name => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
      expect.soft(await page.evaluate(listLayoutFaults), name).toEqual([]);
    });
  },

  captureScreen: async ({ page, viewport, captureViewport }, provideFixture) => {
    if (!viewport) {
      throw new Error('The Playwright project has no viewport');
    }
    await provideFixture(async name => {
      await page.waitForTimeout(SETTLE_MS);
      const height = viewport.height + (await page.evaluate(measureHiddenHeight));
      await page.setViewportSize({ ...viewport, height });
      await captureViewport(name);
      await page.setViewportSize(viewport);
    });
  },
});
