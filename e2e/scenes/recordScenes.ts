import { buildSale, buildSettings } from '../../test/builders';
import type { Scene } from './openScene';
import { EDGE_CASE_RECORDS, NOTICE_RECORDS, SAMPLE_RECORDS, TODAY } from './sampleRecords';

const EDIT_PATH = '/allocation?allocationId=a_upcoming';
const SALE_PATH = '/sale?allocationId=a_today';

export const RECORD_SCENES: Scene[] = [
  { name: 'my-ipos', path: '/my-ipos', isMain: true },
  { name: 'my-ipos-empty', path: '/my-ipos', records: {} },
  {
    name: 'my-ipos-listed',
    path: '/my-ipos',
    afterLoad: ({ t, scrollToText }) => scrollToText(t('myIpos.stages.unscheduled')),
  },
  {
    name: 'my-ipos-brokerages',
    path: '/my-ipos',
    afterLoad: ({ page }) => page.getByRole('radio').last().click(),
  },
  {
    name: 'my-ipos-banners',
    path: '/my-ipos',
    isMain: true,
    records: NOTICE_RECORDS,
    systemSettings: { alertPermission: 'denied' },
  },
  { name: 'my-ipos-long-content', path: '/my-ipos', isMain: true, records: EDGE_CASE_RECORDS },
  {
    name: 'my-ipos-withdrawn',
    path: '/my-ipos',
    records: EDGE_CASE_RECORDS,
    afterLoad: ({ t, scrollToText }) => scrollToText(t('myIpos.stages.withdrawn')),
  },

  { name: 'allocation-new', path: '/allocation' },
  { name: 'allocation-edit', path: EDIT_PATH, isMain: true },
  {
    name: 'allocation-invalid',
    path: EDIT_PATH,
    afterLoad: ({ t, fillField }) => fillField(t('allocation.quantity'), '0'),
  },
  {
    name: 'allocation-offering-picker',
    path: '/allocation',
    afterLoad: ({ t, pressButton }) => pressButton(t('allocation.offering')),
  },
  {
    name: 'allocation-brokerage-picker',
    path: EDIT_PATH,
    afterLoad: ({ t, pressButton }) => pressButton(t('allocation.brokerage')),
  },
  { name: 'allocation-free-text', path: '/allocation?allocationId=a_free', records: EDGE_CASE_RECORDS },
  {
    name: 'allocation-sales',
    path: '/allocation?allocationId=a_o_118',
    afterLoad: ({ t, scrollToText }) => scrollToText(t('allocation.sales')),
  },
  {
    name: 'allocation-delete',
    path: EDIT_PATH,
    afterLoad: ({ t, pressButton }) => pressButton(t('actions.delete')),
  },
  {
    name: 'allocation-duplicate',
    path: '/allocation?captureId=c_holder',
    async afterLoad({ page, t, pressButton }) {
      await page.getByRole('radio', { name: t('holders.self') }).click();
      await pressButton(t('actions.save'));
    },
  },
  {
    name: 'allocation-unsaved',
    path: EDIT_PATH,
    async afterLoad({ t, fillField, pressButton }) {
      await fillField(t('allocation.quantity'), '9');
      await pressButton(t('actions.close'));
    },
  },
  { name: 'allocation-choose-holder', path: '/allocation?captureId=c_holder' },
  { name: 'allocation-paste', path: '/allocation?paste=true' },
  {
    name: 'allocation-paste-unrecognized',
    path: '/allocation?paste=true',
    async afterLoad({ t, fillField, pressButton }) {
      await fillField(t('paste.label'), '내일 점심 같이 먹어요');
      await pressButton(t('paste.fill'));
    },
  },

  { name: 'inbox', path: '/inbox', isMain: true },
  { name: 'inbox-sale', path: '/inbox', records: EDGE_CASE_RECORDS },
  { name: 'inbox-empty', path: '/inbox', records: {} },
  {
    name: 'inbox-dismiss',
    path: '/inbox',
    afterLoad: ({ t, pressButton }) => pressButton(t('inbox.dismiss')),
  },

  {
    name: 'sale-new',
    path: SALE_PATH,
    isMain: true,
    afterLoad: ({ t, fillField }) => fillField(t('sale.unitPrice'), '30,000'),
  },
  {
    name: 'sale-edit',
    path: '/sale?saleId=s_1',
    records: {
      ...SAMPLE_RECORDS,
      sales: [buildSale({ allocationId: 'a_today', date: TODAY, unitPrice: 15_500, tax: 372 })],
    },
    afterLoad: ({ t, scrollToText }) => scrollToText(t('sale.profit')),
  },
  {
    name: 'sale-excess',
    path: SALE_PATH,
    afterLoad: ({ t, fillField }) => fillField(t('sale.quantity'), '13'),
  },
  { name: 'sale-date', path: SALE_PATH, afterLoad: ({ t, pressButton }) => pressButton(t('sale.date')) },
  { name: 'sale-unknown-price', path: '/sale?saleId=s_1', records: EDGE_CASE_RECORDS },

  { name: 'returns', path: '/returns', isMain: true },
  { name: 'returns-empty', path: '/returns', records: {} },
  {
    name: 'returns-hidden',
    path: '/returns',
    records: { ...SAMPLE_RECORDS, settings: buildSettings({ hideAmounts: true }) },
  },
  { name: 'returns-unknown-price', path: '/returns', records: EDGE_CASE_RECORDS },
  {
    name: 'returns-year',
    path: '/returns',
    afterLoad: ({ page }) => page.getByRole('button', { name: /^\d{4}/ }).click(),
  },
  ...(['offering', 'brokerage', 'holder'] as const).map((grouping): Scene => ({
    name: `returns-by-${grouping}`,
    path: '/returns',
    async afterLoad({ page, t, scrollToText }) {
      await page.getByRole('radio', { name: t(`grouping.${grouping}`) }).click();
      await scrollToText(t('returns.monthly'));
    },
  })),
];
