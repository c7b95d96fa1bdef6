import { screen } from '@testing-library/react-native';
import { createFakeApiServer } from '../../../test/fakeApiServer';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  sendEvent,
} from '../../../test/screen/renderApp';
import { storeEntry } from '../../../test/storeEntry';
import {
  createConnectedDevice,
  TEST_EMAIL,
} from '../../../test/sync/signedInDevice';

let server, device;

beforeEach(async () => {
  server = createFakeApiServer();
  device = await createConnectedDevice(server);
  await storeEntry(device, 'Notes', '- milk');
});

function enterText(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

async function openSettings() {
  await renderApp(device);
  await pressButton('Settings');
}

async function requestCode(email = TEST_EMAIL) {
  await openSettings();
  await pressButton('Sign in to sync');
  await enterText('E-mail', email);
  await pressButton('Send code');
}

async function submitCode(code = server.getLastCode(TEST_EMAIL)) {
  await enterText('Code', code);
  await pressButton('Sign in');
}

async function signIn() {
  await requestCode();
  await submitCode();
}

describe('Sign in', () => {
  it('says where the code went and how many entries will be added', async () => {
    await storeEntry(device, 'Second');

    await requestCode(' Sam@Example.com ');

    expectText(
      'We sent a six-digit code to sam@example.com. The 2 entries on this device will be added to your account.',
    );
  });

  it('syncs the local entries and returns to Settings', async () => {
    await signIn();

    expectText(TEST_EMAIL);
    expectText(/^Last synced 9:41\sAM$/);
    expect(
      server.listRecords(device.state.tokens.userId, 'bullets'),
    ).toMatchObject([{ text: 'milk' }]);
  });

  it('shows progress during the first sync', async () => {
    server.addFault({ type: 'delay', delayMs: 1000, route: 'POST /sync/push' });
    await signIn();

    await advanceTime(1000);

    expectText('1 item synced');
  });

  it.each([
    ['a space in the middle', code => `${code.slice(0, 3)} ${code.slice(3)}`],
    [
      'Arabic-Indic digits',
      code => code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
    ],
    [
      'Persian digits',
      code => code.replace(/\d/g, digit => '۰۱۲۳۴۵۶۷۸۹'[digit]),
    ],
  ])('accepts a code with %s', async (_, formatCode) => {
    await requestCode();

    await submitCode(formatCode(server.getLastCode(TEST_EMAIL)));

    expectText('Sync now');
  });

  it('refuses a malformed address without a request', async () => {
    await requestCode('sam@');

    expectText('Enter an e-mail address like name@example.com.');
    expect(server.requestLog).toEqual([]);
  });

  it.each([
    [{ type: 'dropRequest' }, /Couldn’t reach the server/],
    [{ type: 'refuse', code: 'rate_limited' }, /Too many codes/],
    [{ type: 'refuse', code: 'unavailable' }, /Something went wrong/],
  ])(
    'keeps the address and shows an error on the fault %j',
    async (fault, expectedError) => {
      server.addFault(fault);

      await requestCode();

      expectText(expectedError);
      expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
    },
  );

  it('says so when the build has no API address', async () => {
    device.services.apiBaseUrl = '';

    await requestCode();

    expectText('This build of Dotleaf has no sync server.');
  });

  it.each([
    ['000000', 'That code isn’t right. Check it and try again.'],
    ['123', 'Enter the six digits from the e-mail.'],
  ])('shows an error for the code %s', async (code, expectedError) => {
    await requestCode();

    await submitCode(code);

    expectText(expectedError);
  });

  it('signs in with a new code after the first has expired', async () => {
    await requestCode();
    server.expireCodes();
    await submitCode();
    expectText('That code has expired. Send a new one.');

    await pressButton('Send a new code');
    await submitCode();

    expectText('Sync now');
  });

  it('sends a code to another address', async () => {
    await requestCode();

    await pressButton('Use another e-mail');
    await enterText('E-mail', 'kim@example.com');
    await pressButton('Send code');

    expect(server.sentCodes.at(-1).recipient).toBe('kim@example.com');
  });
});

describe('the account section', () => {
  it('counts the waiting changes until Sync now sends them', async () => {
    server.addFault({ type: 'refuse', route: 'POST /sync/push' });
    await signIn();
    expectText(/1 change waiting to sync/);
    server.clearFaults();

    await pressButton('Sync now');

    expectText('Everything is synced.');
    expect(screen.queryByText(/waiting to sync/)).toBeNull();
  });

  it.each([
    ['Keep on this device', 1],
    ['Remove from this device', 0],
  ])(
    'signs out with "%s" and leaves %i entries',
    async (choice, expectedCount) => {
      await signIn();

      await pressButton('Sign out');
      await pressButton(choice);

      expectText('Sign in to sync');
      await pressButton('Back');
      expect(screen.queryAllByTestId('entry-row')).toHaveLength(expectedCount);
    },
  );

  it('asks again before removing changes that did not sync', async () => {
    server.addFault({ type: 'refuse', route: 'POST /sync/push' });
    await signIn();

    await pressButton('Sign out');
    await pressButton('Remove from this device');
    expectText(/1 change waiting to sync\s+If you remove/);
    await pressButton('Remove anyway');

    await pressButton('Back');
    expectText('No entries yet');
  });

  it('disables Sign out during an import', async () => {
    await signIn();
    device.services.pickDocument = () => new Promise(() => {});

    await pressButton('Import');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
  });

  describe('while the data is being removed', () => {
    beforeEach(async () => {
      await signIn();
      server.addFault({ type: 'delay', delayMs: 5000 });
      await pressButton('Sign out');
      await pressButton('Remove from this device');
    });

    it('disables Import', () => {
      expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
    });

    it('stays in Settings on Back', async () => {
      await pressButton('Back');

      expectText('Signing out. This takes a moment.');
      expectText('Themes');
    });
  });

  it('deletes the account only after a confirmation', async () => {
    await signIn();
    const { userId } = device.state.tokens;

    await pressButton('Delete account');
    expect(server.listRecords(userId, 'entries')).toHaveLength(1);
    await pressButton('Delete account');

    expect(server.listRecords(userId, 'entries')).toEqual([]);
    expectText('Sign in to sync');
  });
});

describe('the banner after a forced sign-out', () => {
  beforeEach(async () => {
    await signIn();
    server.expireSessions();
    await restartApp(device);
  });

  it('leads to Sign in', async () => {
    await pressButton('Sign in');

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    await pressButton('Dismiss');
    await restartApp(device);

    expect(screen.queryByText(/signed out/)).toBeNull();
  });
});
