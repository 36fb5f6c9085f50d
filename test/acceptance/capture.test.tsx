import { screen } from 'expo-router/testing-library';
import { EXAMPLE_NOTIFICATION } from '../builders';
import { advanceTime, enterText, IS_ANDROID, postNotification, pressButton, renderApp } from '../renderApp';

const UNKNOWN_STOCK_NOTIFICATION = { ...EXAMPLE_NOTIFICATION, body: '종목명: 라온테크 / 배정수량: 3주' };

function buildAccountNotification(maskedAccount: string) {
  return { ...EXAMPLE_NOTIFICATION, body: `계좌번호: ${maskedAccount} / ${EXAMPLE_NOTIFICATION.body}` };
}

async function captureNotifications(...notifications: (typeof EXAMPLE_NOTIFICATION)[]) {
  const device = await renderApp('/my-ipos');
  for (const notification of notifications) await postNotification(device, notification);
  return device;
}

if (IS_ANDROID) {
  it('check 2: shows a captured allocation with the auto badge', async () => {
    await captureNotifications(EXAMPLE_NOTIFICATION);

    expect(screen.getByRole('button', { name: /가나바이오/ })).toHaveTextContent(/Total 12 shares/);
    expect(screen.getByRole('button', { name: /샘플증권/ })).toHaveTextContent(/샘플증권.*auto.*12 shares/);
  });

  it('check 3: keeps one allocation when the same message is posted again', async () => {
    const device = await captureNotifications(EXAMPLE_NOTIFICATION, EXAMPLE_NOTIFICATION);

    expect(screen.getByText(/Total 12 shares/)).toBeVisible();
    expect(device.readStoredData().allocations).toHaveLength(1);
  });

  it('check 4: lists a message about an unknown stock in the inbox', async () => {
    await captureNotifications(UNKNOWN_STOCK_NOTIFICATION);

    await pressButton('1 message needs review');

    expect(screen.getByText('라온테크 · 3 shares')).toBeVisible();
    expect(screen.getByText('No recent offering has this name.')).toBeVisible();
  });

  it('check 4: creates an allocation when an inbox item is assigned to an offering', async () => {
    await captureNotifications(UNKNOWN_STOCK_NOTIFICATION);
    await pressButton('1 message needs review');

    await pressButton('Assign to offering');
    await advanceTime(1_000);
    await pressButton('가나바이오');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /가나바이오/ })).toHaveTextContent(/Total 3 shares/);
    expect(screen.queryByText('1 message needs review')).toBeNull();
  });

  it("check 5: captures nothing from another app's package", async () => {
    const device = await captureNotifications({ ...EXAMPLE_NOTIFICATION, packageName: 'com.example.chat' });

    expect(screen.getByText(/^No allocations yet/)).toBeVisible();
    expect(device.readStoredData().captures).toEqual([]);
  });

  it('erases the text of a dismissed message', async () => {
    const device = await captureNotifications(UNKNOWN_STOCK_NOTIFICATION);
    await pressButton('1 message needs review');

    await pressButton('Dismiss');
    await pressButton('Yes, dismiss');

    expect(JSON.stringify(device.readStoredData())).not.toContain('라온테크');
  });

  it('replaces the quantity when the user accepts a later, different one', async () => {
    await captureNotifications(EXAMPLE_NOTIFICATION, {
      ...EXAMPLE_NOTIFICATION,
      body: '종목명: 가나바이오 / 배정수량: 14주',
    });
    await pressButton('1 message needs review');

    await pressButton('Review and add');
    await pressButton('Save');
    await pressButton('Replace with 14 shares');

    expect(screen.getByText(/Total 14 shares/)).toBeVisible();
  });

  it("adds a second account's allocation under a new holder", async () => {
    await captureNotifications(buildAccountNotification('11**-01'), buildAccountNotification('22**-01'));
    await pressButton('1 message needs review');

    await pressButton('Choose holder');
    await pressButton('Add holder');
    await enterText('Name or nickname', 'Spouse');
    await pressButton('Done');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Spouse/ })).toHaveTextContent(/12 shares/);
    expect(screen.getByText(/Total 24 shares/)).toBeVisible();
  });

  it('shows a zero allocation as a notice', async () => {
    await captureNotifications({ ...EXAMPLE_NOTIFICATION, body: '종목명: 가나바이오 / 배정수량: 0주' });

    expect(screen.getByText('가나바이오 was not allotted at 샘플증권')).toBeVisible();
  });

  describe('with hidden content', () => {
    const hiddenNotification = {
      ...EXAMPLE_NOTIFICATION,
      title: '카카오톡',
      body: '민감한 알림 콘텐츠 숨김',
    };

    it('offers to paste the message', async () => {
      await captureNotifications(hiddenNotification);

      await pressButton('Paste a message');

      expect(screen.getByLabelText('Message text')).toBeVisible();
    });

    it('removes the banner when it is dismissed', async () => {
      await captureNotifications(hiddenNotification);

      await pressButton('Dismiss');

      expect(screen.queryByText(/was hidden/)).toBeNull();
    });
  });
} else {
  it('hides auto-capture in Settings', async () => {
    await renderApp('/settings');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(screen.queryByText('Auto-capture')).toBeNull();
  });
}

describe('pasting a message', () => {
  async function pasteMessage(text: string) {
    await renderApp('/allocation');
    await pressButton('Paste a message');
    await enterText('Message text', text);
    await pressButton('Fill the form');
  }

  it('fills the form', async () => {
    await pasteMessage(`${EXAMPLE_NOTIFICATION.title}\n${EXAMPLE_NOTIFICATION.body}`);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /샘플증권/ })).toHaveTextContent(/manual.*12 shares/);
  });

  it('refuses more than 5,000 characters', async () => {
    await pasteMessage('가'.repeat(5_001));

    expect(screen.getByText(/over 5,000 characters/)).toBeVisible();
  });
});
