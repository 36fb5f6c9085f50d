import { screen } from 'expo-router/testing-library';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/catalogueApi';
import { buildOffering } from '../buildOffering';
import { buildAnalysis } from '../builders';
import { createTestDevice } from '../createTestDevice';
import {
  advanceTime,
  disconnectDevice,
  enterText,
  launchApp,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

const DETAIL_PATH = '/offering/o_101';

async function openWithAnalysis(analysis = buildAnalysis()) {
  const device = createTestDevice();
  device.server.analyses = [analysis];
  await launchApp(device, DETAIL_PATH);
  return device;
}

it('check 11: says that a missing analysis is not yet available, with no error', async () => {
  await renderApp(DETAIL_PATH);

  expect(screen.getByText('Analysis not yet available.')).toBeVisible();
  expect(screen.queryByText(/Could not/)).toBeNull();
});

it('shows an analysis with the fixed notice and the AI label', async () => {
  await openWithAnalysis();

  expect(screen.getByText('The company develops antibody drugs.')).toBeVisible();
  expect(screen.getByText(/for reference only/)).toBeVisible();
  expect(screen.getByText('Written by AI')).toBeVisible();
});

it.each([
  ['2026-09-02T00:59:59Z', 1],
  ['2026-09-02T01:00:00Z', 0],
])('labels an analysis generated at %s as outdated %d times', async (generatedAt, expectedLabelCount) => {
  await openWithAnalysis(buildAnalysis({ generatedAt }));

  expect(screen.queryAllByText('May be outdated.')).toHaveLength(expectedLabelCount);
});

it('shows the saved copy of an analysis when reopened offline', async () => {
  const device = await openWithAnalysis();

  disconnectDevice(device);
  await restartApp(device, DETAIL_PATH);
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('The company develops antibody drugs.')).toBeVisible();
  expect(screen.getByText('Saved copy')).toBeVisible();
});

it('loads a failed analysis through Retry', async () => {
  const device = createTestDevice();
  device.server.fault = { status: 429, body: '' };
  await launchApp(device, DETAIL_PATH);

  device.server.fault = null;
  device.server.analyses = [buildAnalysis()];
  await pressButton('Retry');

  expect(screen.getByText('The company develops antibody drugs.')).toBeVisible();
});

it('shows an interim loss although there is no analysis', async () => {
  const device = createTestDevice();
  device.server.financialPeriods = [
    { fiscalYear: 2026, monthCount: 6, revenue: 60e9, operatingIncome: -3.4e9, netIncome: null },
  ];

  await launchApp(device, DETAIL_PATH);

  expect(screen.getByText('2026 (6 mo)')).toBeVisible();
  expect(screen.getByText('−3.4')).toBeVisible();
});

it.each([
  ['Below the band', { finalPrice: 9_000 }],
  ['Above the band', { finalPrice: 13_000 }],
  [
    'Offered at a single price, with no band',
    { priceBandLow: 2_000, priceBandHigh: 2_000, finalPrice: 2_000 },
  ],
  ['Not set yet', { priceBandLow: null, priceBandHigh: null, finalPrice: null }],
])('describes the price as "%s"', async (expectedText, prices) => {
  await renderApp(DETAIL_PATH, { offerings: [buildOffering(prices)] });

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('labels a withdrawn offering', async () => {
  await renderApp(DETAIL_PATH, { offerings: [buildOffering({ status: 'withdrawn' })] });

  expect(screen.getByText('Withdrawn')).toBeVisible();
});

it.each(['/offering/o_unknown', '/no-such-screen'])(
  'leads from the unknown path %s to Calendar',
  async (path) => {
    await renderApp(path);

    await pressButton('Go to Calendar');

    expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  },
);

describe('the calculator', () => {
  it('does not prefill the proportional rate', async () => {
    await renderApp(DETAIL_PATH);

    expect(screen.getByLabelText('Proportional competition rate')).toHaveDisplayValue('');
  });

  it('gives the deposit and the proportional shares', async () => {
    await renderApp(DETAIL_PATH);

    await enterText('Subscription quantity', '5,000');
    await enterText('Proportional competition rate', '2,000');

    expect(screen.getByText('₩30,000,000')).toBeVisible();
    expect(screen.getByText('2.5 shares')).toBeVisible();
  });
});
