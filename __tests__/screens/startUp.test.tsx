import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import App from '../../App';
import { readRows } from '../../test/screen/editorRows';
import { readCards, readHeadings } from '../../test/screen/entryCards';
import { insertText, readCaret, tapInput } from '../../test/screen/keyboard';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderEditor,
  sendEvent,
} from '../../test/screen/renderApp';
import { storeEntry } from '../../test/storeEntry';
import { createTestDevice, failWrites } from '../../test/testDevice';

const ENTRY_ID = '11111111-1111-4111-8111-111111111111';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await storeEntry(device, 'Shop', '- milk\n- eggs', { id: ENTRY_ID });
});

async function openDeepLink(url) {
  await act(async () => device.openDeepLink(url));
  await advanceTime();
}

it('hides the launch screen', async () => {
  await renderApp(device);

  expect(device.state.isLaunchScreenVisible).toBe(false);
});

describe('the error screen', () => {
  it('replaces the launch screen when the database cannot be opened, until Try again succeeds', async () => {
    jest
      .spyOn(device.services, 'openSqlConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(device);
    expect(screen.getByText('Error: disk I/O error')).toBeVisible();
    expect(device.state.isLaunchScreenVisible).toBe(false);

    await pressButton('Try again');

    expect(readHeadings()).toEqual(['Shop']);
  });

  it('asks for an update when the database is newer than the app', async () => {
    device.sqlite.run('PRAGMA user_version = 999');

    await renderApp(device);

    expect(screen.getByText(/Update the app/)).toBeVisible();
  });

  it('replaces a screen that fails to render, until Try again succeeds', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const refreshControl = jest
      .spyOn(device.services, 'RefreshControl')
      .mockImplementation(() => {
        throw new Error('render failed');
      });
    await renderApp(device);
    consoleError.mockRestore();
    refreshControl.mockRestore();

    await pressButton('Try again');

    expect(readHeadings()).toEqual(['Shop']);
  });
});

describe('a failed write', () => {
  let restoreWrites;

  beforeEach(async () => {
    await renderApp(device);
    restoreWrites = failWrites(device);
    await pressButton('New entry');
    await insertText('Ideas');
  });

  it('shows a banner until its retry succeeds', async () => {
    expect(screen.getByText(/aren’t saved yet/)).toBeVisible();

    restoreWrites();
    await advanceTime(3000);

    expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
  });

  it('reaches Home when its retry succeeds', async () => {
    await pressButton('Back');

    restoreWrites();
    await advanceTime(3000);

    expect(readHeadings()).toContain('Ideas');
  });
});

describe.each([
  ['dotleaf://new', 'Title', ''],
  ['dotleaf://search', 'Search entries', ''],
  [`dotleaf://entry/${ENTRY_ID}`, 'Title', 'Shop'],
])('the deep link %s', (url, inputLabel, expectedValue) => {
  async function expectDestinationAboveHome() {
    expect(screen.getByLabelText(inputLabel)).toHaveDisplayValue(expectedValue);
    await pressButton('Back');
    expect(readHeadings()).toEqual(['Shop']);
  }

  it('opens on a cold start', async () => {
    device.services.subscribeToDeepLinks = listener => {
      listener(url);
      return () => undefined;
    };

    await renderApp(device);

    await expectDestinationAboveHome();
  });

  it('replaces the open screen', async () => {
    await renderApp(device);
    await pressButton('Settings');

    await openDeepLink(url);

    await expectDestinationAboveHome();
  });
});

describe('a deep link', () => {
  it('to an unknown entry says that the entry is missing', async () => {
    await renderApp(device);

    await openDeepLink('dotleaf://entry/unknown');

    expect(screen.getByText('This entry isn’t here')).toBeVisible();
  });

  it('to the open entry keeps its caret and undo history', async () => {
    const { entry } = await renderEditor('- a', device);
    await tapInput(screen.getByDisplayValue('a'));
    await insertText('b');

    await openDeepLink(`dotleaf://entry/${entry.id}`);
    expect(readCaret()).toBe('ab|');

    await pressButton('Undo');
    expect(readRows()).toEqual(['a']);
  });

  it('closes an open menu', async () => {
    await renderApp(device);
    await sendEvent(screen.getByText('Shop'), 'longPress');

    await openDeepLink('dotleaf://search');

    expect(screen.queryByLabelText('Pin')).toBeNull();
  });
});

describe('the device language', () => {
  function getLayoutDirection(element) {
    return (
      StyleSheet.flatten(element.props.style)?.direction ??
      getLayoutDirection(element.parent)
    );
  }

  it.each([
    ['en-US', 'ltr', 'New entry', '09:41 · 2 bullets'],
    ['ar-EG', 'rtl', 'ملاحظة جديدة', '٠٩:٤١ · بندان'],
    ['he-IL', 'rtl', 'רשומה חדשה', '9:41 · שני סעיפים'],
    ['fa-IR', 'rtl', 'New entry', '۹:۴۱ · \u200e۲ bullets'],
    ['ur-PK', 'rtl', 'New entry', '09:41 · \u200e2 bullets'],
  ])(
    '%s gives an %s layout with its own texts, times and plurals',
    async (languageTag, direction, buttonLabel, expectedDetails) => {
      device.services.getLocale = () => ({
        languageTag,
        direction,
        uses24HourClock: true,
      });

      await renderApp(device);

      expect(getLayoutDirection(screen.getByText(buttonLabel))).toBe(direction);
      expect(readCards()).toEqual([['Shop', 'milk · eggs', expectedDetails]]);
    },
  );

  it("does not decide a card's direction", async () => {
    await storeEntry(device, 'קניות');

    await renderApp(device);

    expect(getLayoutDirection(screen.getByText('קניות'))).toBe('rtl');
  });
});

it('keeps unsaved text when Android mounts the app again', async () => {
  await render(<App services={device.services} />);
  await advanceTime();
  await sendEvent(screen.getByText('Shop'), 'press');
  failWrites(device);
  await tapInput(screen.getByDisplayValue('milk'));
  await insertText(' 2 l');

  await screen.rerender(<App key="second mount" services={device.services} />);
  await advanceTime();

  await sendEvent(screen.getByText('Shop'), 'press');
  expect(readRows()).toEqual(['milk 2 l', 'eggs']);
});
