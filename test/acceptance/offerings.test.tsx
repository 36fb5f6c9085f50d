import { screen } from 'expo-router/testing-library';
import { FavoriteButton } from '@/components/features/offerings/FavoriteButton';
import { buildOffering } from '../buildOffering';
import { enterText, pressButton, pressElement, renderApp } from '../renderApp';

// The real component, wrapped to record its renders.
jest.mock('@/components/features/offerings/FavoriteButton', () => ({
  FavoriteButton: jest.fn(
    jest.requireActual('@/components/features/offerings/FavoriteButton').FavoriteButton,
  ),
}));

const UPCOMING_DATES = { subStart: '2026-09-14', subEnd: '2026-09-15', refundDate: null, listingDate: null };
const offerings = [
  buildOffering({ id: 'o_1', name: '마루에너지', ...UPCOMING_DATES }),
  buildOffering({ id: 'o_2', name: '샘플제7호기업인수목적', subEnd: '2026-09-02' }),
  buildOffering({ id: 'o_3', name: '가나바이오' }),
  buildOffering({ id: 'o_4', name: '새봄푸드', listingDate: '2026-09-01' }),
];

function listVisibleNames() {
  const starButtons = screen.queryAllByLabelText(/ favorites$/);
  return starButtons.map(({ props }) => props.accessibilityLabel.split(' ')[1]);
}

it.each([
  ['Subscription', ['샘플제7호기업인수목적', '마루에너지']],
  ['Awaiting listing', ['가나바이오']],
  ['Listed', ['새봄푸드']],
])('lists the offerings of the segment "%s"', async (segment, expectedNames) => {
  await renderApp('/offerings', { offerings });

  await pressElement('radio', segment);

  expect(listVisibleNames()).toEqual(expectedNames);
});

it('searches every segment by initial consonants', async () => {
  await renderApp('/offerings', { offerings });

  await enterText('Name, initials or brokerage', 'ㄱㄴㅂ');

  expect(listVisibleNames()).toEqual(['가나바이오']);
});

it('hides SPACs on request', async () => {
  await renderApp('/offerings', { offerings });

  await pressElement('checkbox', 'Hide SPACs');

  expect(listVisibleNames()).toEqual(['마루에너지']);
});

it('lists only favorites on request', async () => {
  await renderApp('/offerings', { offerings });
  await pressButton('Add 마루에너지 to favorites');

  await pressElement('checkbox', 'Favorites only');

  expect(listVisibleNames()).toEqual(['마루에너지']);
});

it('renders no other row when an offering is starred', async () => {
  await renderApp('/offerings', { offerings });
  jest.mocked(FavoriteButton).mockClear();

  await pressButton('Add 마루에너지 to favorites');

  expect(jest.mocked(FavoriteButton).mock.calls.map(([{ offering }]) => offering.name)).toEqual([
    '마루에너지',
  ]);
});

describe('with 2,000 offerings', () => {
  const manyOfferings = Array.from({ length: 2_000 }, (_, index) =>
    buildOffering({ id: `o_${index}`, name: `종목${index}`, ...UPCOMING_DATES }),
  );

  it('renders only the first rows of the list', async () => {
    await renderApp('/offerings', { offerings: manyOfferings });

    expect(screen.getAllByText(/^종목\d+$/).length).toBeLessThan(30);
  });

  it("renders only the first rows of the form's picker", async () => {
    await renderApp('/allocation', { offerings: manyOfferings });

    await pressButton('Offering');

    expect(screen.getAllByText(/^종목\d+$/).length).toBeLessThan(30);
  });
});
