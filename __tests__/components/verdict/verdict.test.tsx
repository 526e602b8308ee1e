import { screen } from '@testing-library/react-native';
import { changeScenario, launchApp, withinTestId } from '../../support/app';
import { returnToForeground } from '../../support/platform';
import { openSheet, withinSheet } from '../../support/sheets';

const getLabel = (element) => element.props['aria-label'];
const parseSignedNumber = (text) => Number(text.replace('−', '-'));

async function openVerdictSheet(options) {
  const device = await launchApp(options);
  await openSheet(/^Verdict:/);
  return device;
}

test('the banner shows 20 sessions of history', async () => {
  await launchApp();

  expect(screen.getAllByTestId('history-bar')).toHaveLength(20);
});

test.each([
  ['Fair', 'Up from Cloudy'],
  ['Cloudy', 'Down from Fair'],
  ['Clear', 'Unchanged'],
])('the banner of the %s fixture reads "%s"', async (fixture, expectedText) => {
  await launchApp({ fixture });

  expect(withinTestId('verdict-banner').getByText(expectedText)).toBeOnTheScreen();
});

describe.each([
  ['no gauge', {}, 4, [], 'Clear'],
  ['one gauge', { sourceFault: 'refusal', faultTarget: 'RSP' }, 2, ['+2 × 4 ÷ 3', '+2.67'], 'Fair'],
  ['two gauges', { sourceFault: 'refusal', faultTarget: 'SPY' }, 1, ['+1 × 4 ÷ 2', '+2'], 'Fair'],
])(
  'the verdict sheet with %s unavailable',
  (_, fault, expectedTotal, expectedScaling, expectedGrade) => {
    beforeEach(() => openVerdictSheet({ fixture: 'Clear', ...fault }));

    test('has scores that add up to its total', () => {
      const scores = withinSheet()
        .getAllByLabelText(/, Score /)
        .map((row) => parseSignedNumber(getLabel(row).match(/Score (\S+),/)[1]));

      expect(scores.reduce((sum, score) => sum + score)).toBe(expectedTotal);
      expect(screen.getByTestId('score-total')).toHaveTextContent(`Total+${expectedTotal}`);
    });

    test('shows the scaling only when a gauge is unavailable', () => {
      const figures = screen.queryByTestId('scaled-total')
        ? withinTestId('scaled-total').getAllByText(/^\+/)
        : [];

      expect(figures.map((figure) => figure.props.children)).toEqual(expectedScaling);
    });

    test("selects the banner's grade", () => {
      const banner = screen.getByTestId('verdict-banner', { includeHiddenElements: true });

      expect(banner).toHaveTextContent(new RegExp(`close${expectedGrade}`));
      expect(withinSheet().getByLabelText(new RegExp(`^${expectedGrade}, from`))).toBeSelected();
    });
  },
);

test('the sheet gives the reason for each score', async () => {
  await openVerdictSheet({ fixture: 'overbought' });

  expect(
    withinSheet()
      .getAllByLabelText(/, Score /)
      .map(getLabel),
  ).toEqual([
    'Index Trend, Score +2, 4 green, 0 amber, 0 red: +2.',
    expect.stringMatching(/^10-Year Yield, Score −1, The yield closed [\d.]+ bp above its mean\.$/),
    expect.stringMatching(/^2-Year Yield, Score −2, Moved \+\d+ bp: tightening risk\.$/),
    'Momentum, Score 0, SPY MACD was above signal. SPY was overbought.\nQQQ MACD was above signal. QQQ was overbought.',
  ]);
});

test('the sheet names an unavailable gauge', async () => {
  await openVerdictSheet({ sourceFault: 'refusal', faultTarget: '10Y' });

  expect(
    withinSheet().getByLabelText('10-Year Yield, Dark, Was left out of the total.'),
  ).toBeOnTheScreen();
});

test('the sheet lists the five grades with their thresholds', async () => {
  await openVerdictSheet();

  expect(
    withinSheet()
      .getAllByLabelText(/^\w+, (from|below) /)
      .map(getLabel),
  ).toEqual([
    'Storm, below −3',
    'Rain, from −3',
    'Cloudy, from −1',
    'Fair, from +1',
    'Clear, from +3',
  ]);
});

test('the sheet lists the scores that changed since the prior close', async () => {
  await openVerdictSheet();

  expect(withinSheet().getByText('Since Thu, Oct 22 (Cloudy)')).toBeOnTheScreen();
  expect(
    withinSheet()
      .getAllByLabelText(/the score went from/)
      .map(getLabel),
  ).toEqual(['Index Trend: the score went from −2 to 0.']);
});

test('the sheet says when no score changed', async () => {
  await openVerdictSheet({ fixture: 'constant' });

  expect(withinSheet().getByText('No score changed.')).toBeOnTheScreen();
});

test('an open sheet reads "Not enough data" when the verdict expires', async () => {
  const device = await openVerdictSheet();
  changeScenario(device, { fixedInstant: '2026-12-01T23:00:00Z' });

  returnToForeground();

  expect(withinSheet().getByText('Not enough data')).toBeOnTheScreen();
});
