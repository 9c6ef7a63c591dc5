import type { Frame, Locator, Page } from '@playwright/test';
import en from '../../src/i18n/locales/en.json';
import type { SituationId } from '../../src/types/sessions';
import { type PreviewSettings, SETTINGS_QUERY_PARAMETER } from '../preview/previewSettings';

const SWIPE_DISTANCE_PX = 160;
const SWIPE_STEP_COUNT = 12;

type Texts = typeof en;

/** Operates the app as a user does, by role and by the visible `texts` of one language. */
export class AppDriver {
  constructor(
    readonly frame: Frame,
    readonly texts: Texts = en,
  ) {}

  updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    return this.frame.evaluate(value => window.simulation.updateSettings(value), changes);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.frame.evaluate(value => window.simulation.advanceTime(value), durationMs);
  }

  setForeground(isInForeground: boolean): Promise<void> {
    return this.frame.evaluate(value => window.simulation.setForeground(value), isInForeground);
  }

  /** `name` may be a part of the accessible name. */
  getButton(name: string): Locator {
    return this.frame.getByRole('button', { name });
  }

  /** Leaves out the screens below the top one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.frame.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name: string): Promise<void> {
    return this.getButton(name).click();
  }

  acceptNotice(): Promise<void> {
    return this.pressButton(this.texts.notice.accept);
  }

  /** Starts on Home. */
  async openSituation(situationId: SituationId): Promise<void> {
    await this.pressButton(this.texts.situationList.title);
    await this.pressButton(this.texts.situations[situationId].name);
  }

  /** Starts on Home, and resolves when the warm-up has ended. */
  async startRun(situationId: SituationId): Promise<void> {
    await this.openSituation(situationId);
    await this.pressButton(this.texts.situationDetail.start);
    await this.getButton(this.texts.run.pause).waitFor();
  }

  /** Resolves on Session detail. */
  async stopRun(): Promise<void> {
    await this.pressButton(this.texts.run.stop);
    await this.getButton(this.texts.export.action).waitFor();
  }

  /** Starts on Home and resolves on Session detail. Real time adds a little to `durationMs`. */
  async recordSession(situationId: SituationId, durationMs: number): Promise<void> {
    await this.startRun(situationId);
    await this.advanceTime(durationMs);
    await this.stopRun();
  }

  /** Force-quits the app, launches it again and opens the session list. */
  async restartToSessionList(): Promise<void> {
    await this.frame.goto(this.frame.url());
    await this.pressButton(this.texts.sessionList.title);
  }

  async swipeLeft(row: Locator): Promise<void> {
    // `hover` waits until the row has stopped moving.
    await row.hover();
    const box = await row.boundingBox();
    if (!box) {
      throw new Error(`row ${row} is not visible`);
    }
    const { mouse } = this.frame.page();
    await mouse.down();
    await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE_PX, box.y + box.height / 2, {
      steps: SWIPE_STEP_COUNT,
    });
    await mouse.up();
  }
}

/** Opens the app alone, at the size of the viewport. */
export async function openApp(
  page: Page,
  settings: Partial<PreviewSettings> = {},
  texts?: Texts,
): Promise<AppDriver> {
  const query = new URLSearchParams({ [SETTINGS_QUERY_PARAMETER]: JSON.stringify(settings) });
  await page.goto(`/app.html?${query}`);
  return new AppDriver(page.mainFrame(), texts);
}

/** Opens the page with the phone frame and the panel. */
export async function openFramedApp(page: Page): Promise<AppDriver> {
  await page.goto('/');
  const frameElement = await page.locator('iframe').elementHandle();
  const frame = await frameElement?.contentFrame();
  if (!frame) {
    throw new Error(`Page "${page.url()}" has no app.html frame`);
  }
  return new AppDriver(frame);
}
