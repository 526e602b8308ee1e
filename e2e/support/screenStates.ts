import type { Page } from '@playwright/test';
import { CHART_RANGES, GRADES } from '@/constants/rules';
import type { Scenario } from '../../dev/scenario';
import {
  clickButton,
  clickInSheet,
  dragCrosshair,
  openDetail,
  selectScenarioOptions,
  type LaunchOptions,
} from './app';

export interface ScreenState extends LaunchOptions {
  navigate?: (page: Page) => Promise<void>;
}

const TEN_YEAR_REFUSED = { sourceFault: 'refusal', faultTarget: '10Y' } as const;

function createDetailState(gauge: string, scenario?: Partial<Scenario>): ScreenState {
  return { scenario, navigate: (page) => openDetail(page, gauge) };
}

function createSettingsState(clickedTexts: string[], scenario?: Partial<Scenario>): ScreenState {
  return {
    scenario,
    async navigate(page) {
      await clickButton(page, 'Settings');
      for (const text of clickedTexts) await clickInSheet(page, text);
    },
  };
}

const DASHBOARD_STATES: Record<string, ScreenState> = {
  ...Object.fromEntries(
    GRADES.map((fixture) => [fixture.toLowerCase(), { scenario: { fixture } }]),
  ),
  overbought: { scenario: { fixture: 'overbought' } },
  loading: { scenario: { latencyMs: 60_000 } },
  empty: { scenario: { isOnline: false } },
  unconfigured: { scenario: { hasEndpoint: false } },
  offline: { navigate: (page) => selectScenarioOptions(page, '9 Offline relaunch') },
  'stale-holiday': { scenario: { sourceFault: 'stale', fixedInstant: '2026-11-26T16:00:00Z' } },
  'fallback-market-open': {
    scenario: {
      sourceFault: 'refusal',
      faultTarget: 'yields',
      fixedInstant: '2026-10-14T15:00:00Z',
    },
  },
  'fund-unavailable': { scenario: { sourceFault: 'refusal', faultTarget: 'QQQ' } },
  'short-history': { scenario: { fixture: 'shortHistory' } },
  'no-verdict': { scenario: { sourceFault: 'tooOld' } },
  crash: { scenario: { ad: 'throw' } },
  'scenario-panel': { navigate: (page) => page.getByTestId('scenario-bar').click() },
};

const DETAIL_STATES: Record<string, ScreenState> = {
  ...Object.fromEntries(
    ['trend', 'ten', 'two'].flatMap((gauge) =>
      CHART_RANGES.map((defaultRange) => [
        `${gauge}-${defaultRange}`,
        { ...createDetailState(gauge), settings: { defaultRange } },
      ]),
    ),
  ),
  crosshair: {
    async navigate(page) {
      await openDetail(page, 'momentum');
      await dragCrosshair(page, 'price', 0.62);
    },
  },
  loading: {
    scenario: TEN_YEAR_REFUSED,
    async navigate(page) {
      await openDetail(page, 'ten');
      await selectScenarioOptions(page, 'Timeout');
    },
  },
  stale: createDetailState('ten', { sourceFault: 'stale' }),
  fallback: createDetailState('two', { sourceFault: 'refusal', faultTarget: '2Y' }),
  'saved-bars': createDetailState('ten', { sourceFault: 'tooOld' }),
  'no-bars': createDetailState('ten', TEN_YEAR_REFUSED),
  'pair-missing': createDetailState('trend', { sourceFault: 'refusal', faultTarget: 'RSP' }),
  'short-history': createDetailState('trend', { fixture: 'shortHistory' }),
  'partial-range': {
    ...createDetailState('trend', { fixture: 'partialHistory' }),
    settings: { defaultRange: '1Y' },
  },
  constant: createDetailState('trend', { fixture: 'constant' }),
};

export const SHEET_STATES = {
  welcome: {
    settings: { disclaimerAcceptedAt: null },
    // A trial click waits until the sheet has stopped moving.
    navigate: (page) => page.getByText('Welcome to Afterbell').click({ trial: true }),
  },
  verdict: { navigate: (page) => page.getByTestId('verdict-banner').click() },
  'verdict-scaled': {
    scenario: TEN_YEAR_REFUSED,
    navigate: (page) => page.getByTestId('verdict-banner').click(),
  },
  settings: createSettingsState([]),
  notes: createSettingsState(['Data-source notes']),
  restored: createSettingsState(['Restore purchase'], { isProOwned: true }),
  'nothing-to-restore': createSettingsState(['Restore purchase']),
  pro: createSettingsState(['Remove ads (Pro)']),
  'pro-loading': createSettingsState(['Remove ads (Pro)'], { latencyMs: 60_000 }),
  'pro-unreachable': createSettingsState(['Remove ads (Pro)'], { billing: 'unreachable' }),
  'pro-unavailable': createSettingsState(['Remove ads (Pro)'], { billing: 'unavailable' }),
  'pro-buying': createSettingsState(['Remove ads (Pro)', 'Buy'], { latencyMs: 4000 }),
  'pro-cancelled': createSettingsState(['Remove ads (Pro)', 'Buy'], { billing: 'cancel' }),
  'pro-failed': createSettingsState(['Remove ads (Pro)', 'Buy'], { billing: 'fail' }),
  'pro-purchased': createSettingsState(['Remove ads (Pro)', 'Buy']),
} satisfies Record<string, ScreenState>;

export const SCREEN_STATES: Record<string, Record<string, ScreenState>> = {
  dashboard: DASHBOARD_STATES,
  detail: DETAIL_STATES,
  sheet: SHEET_STATES,
};
