import type { Locator, Page } from '@playwright/test';
import { getTranslator } from '@/i18n';
import type { Language } from '@/i18n/languages';
import { serializeRecord } from '@/lib/records/storageFormat';
import { INITIAL_RECORDS } from '@/lib/records/types';
import { MINUTE_MS } from '@/lib/time';
import type { FeedScenario } from '../../dev/feed/scenarios';
import type { DevSettings } from '../../dev/simulation/devSettings';
import { SAMPLE_RECORDS } from './states/sampleRecords';
import type { AppSetup, AppState, Label, Step } from './states/types';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

export const CONTROL_SELECTOR =
  ':is([role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab], input)';
/** Excludes the screens that stay mounted behind the current screen or sheet. */
const FOREGROUND_SELECTOR = ':not([aria-hidden=true], [aria-hidden=true] *):visible';
/** Older than the age at which a reconnect syncs a list. */
const STALE_LIST_AGE_MS = 6 * MINUTE_MS;

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
}

/** Operates the browser preview in one language. The page's context must have a `baseURL`. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly language: Language = 'en',
  ) {}

  /** Fills the storage of the next launch: the sample records, an accepted notice and `otherEntries`. */
  async storeRecords(
    { records, settings }: AppSetup,
    otherEntries: Record<string, string> = {},
  ): Promise<void> {
    const recordEntries = Object.entries({
      ...SAMPLE_RECORDS,
      ...records,
      settings: { ...INITIAL_RECORDS.settings, safetyAccepted: true, ...settings },
    }).map(
      ([name, data]) =>
        [`user/${name}`, typeof data === 'string' ? data : serializeRecord(data)] as const,
    );
    await this.page.addInitScript(
      (entries) => {
        if (window !== window.top || localStorage.length > 0) return;
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      [...recordEntries, ...Object.entries(otherEntries)],
    );
  }

  async launchApp(setup: AppSetup = {}): Promise<void> {
    await this.storeRecords(setup);
    await this.page.goto(`/?${new URLSearchParams({ ...setup.controls, panel: 'hidden' })}`);
  }

  async openState(state: AppState): Promise<void> {
    await this.launchApp(state);
    for (const step of state.steps ?? []) await this.runStep(step);
    await this.getText(state.expected).waitFor();
    await this.waitForContent();
  }

  /** The first element in the foreground whose text or accessibility label contains `label`. */
  getText(label: Label): Locator {
    const pattern = new RegExp(this.getPatternSource(label));
    return this.page
      .getByText(pattern)
      .or(this.page.getByLabel(pattern))
      .and(this.page.locator(FOREGROUND_SELECTOR))
      .first();
  }

  /** The first control in the foreground that has `label` as a line of text or accessibility label. */
  getControl(label: Label): Locator {
    const end = typeof label === 'string' ? '$' : '';
    const pattern = new RegExp(`^${this.getPatternSource(label)}${end}`);
    const controls = this.page.locator(CONTROL_SELECTOR + FOREGROUND_SELECTOR);
    return controls
      .filter({ has: this.page.getByText(pattern) })
      .or(controls.and(this.page.getByLabel(pattern)))
      .first();
  }

  async tapControl(label: Label): Promise<void> {
    await this.getControl(label).click();
  }

  async setControls(controls: Partial<DevSettings>): Promise<void> {
    await this.page.evaluate((values) => window.devSettings.setState(values), controls);
  }

  /** Waits for the fonts, the images on screen and a complete frame of the map. */
  async waitForContent(): Promise<void> {
    await this.getText('map.loading').waitFor({ state: 'hidden' });
    for (const map of await this.page.locator('[data-testid=map-host]:visible').all()) {
      await map.contentFrame().locator('#map[data-rendered]').waitFor();
    }
    await this.page.waitForFunction(
      () =>
        document.fonts.status === 'loaded' &&
        [...document.images].every(
          (image) =>
            image.complete ||
            !image.checkVisibility() ||
            image.getBoundingClientRect().top > innerHeight,
        ),
    );
  }

  /** A translation's placeholders match any text. */
  private getPatternSource(label: Label): string {
    if (typeof label !== 'string') return escapeRegExp(label.text);
    const template = getTranslator(this.language)(label, { count: 2, skipInterpolation: true });
    return escapeRegExp(template).replace(/{{\w+}}/g, '.+');
  }

  private async runStep(step: Step): Promise<void> {
    if ('tap' in step) return this.tapControl(step.tap);
    if ('fill' in step) return this.getControl(step.fill).fill(step.value);
    if ('waitFor' in step) return this.getText(step.waitFor).waitFor();
    if ('set' in step) return this.setControls(step.set);
    if ('resync' in step) return this.resyncFeed(step.resync);
    return this.getText(step.scrollTo).evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
  }

  private async resyncFeed(scenario: FeedScenario): Promise<void> {
    await this.page.route('**/normal/*', (route) =>
      route.continue({ url: route.request().url().replace('/normal/', `/${scenario}/`) }),
    );
    await this.page.clock.setFixedTime(Date.now() + STALE_LIST_AGE_MS);
    await this.setControls({ network: 'offline' });
    await this.setControls({ network: 'online' });
  }
}
