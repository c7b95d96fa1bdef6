import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/screen/renderApp';
import { storeEntry } from '../../../test/storeEntry';
import { createTestDevice } from '../../../test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  await storeEntry(device, 'Notes', '- milk');
});

async function openRecentlyDeleted() {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Recently deleted');
}

describe('Recently deleted', () => {
  beforeEach(async () => {
    await storeEntry(device, 'Trip', '- flights\n- hotel', {
      deleted: true,
      updatedAt: '2027-01-05T09:00:00.000Z',
    });
    await openRecentlyDeleted();
  });

  it('lists only the deleted entries, with their remaining days', () => {
    expect(screen.getByTestId('deleted-entry-row')).toHaveTextContent(
      /Trip.*27 days left/,
    );
  });

  it('restores an entry to Home', async () => {
    await pressButton(/Trip/);
    await pressButton('Restore');

    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByText('flights · hotel')).toBeOnTheScreen();
  });

  it('deletes an entry for good after a confirmation', async () => {
    await pressButton(/Trip/);
    await pressButton('Delete for good');
    expect(screen.getByText('Delete this entry for good?')).toBeOnTheScreen();
    await pressButton('Delete for good');
    await advanceTime(100);

    expect(screen.getByText('No deleted entries')).toBeOnTheScreen();
  });
});

it('shortens a long title in the confirmation of Delete for good', async () => {
  await storeEntry(device, 'x'.repeat(200), '', { deleted: true });
  await openRecentlyDeleted();

  await pressButton(/xxx/);
  await pressButton('Delete for good');

  expect(screen.getByText(/^“\W*x{40}…\W*” and its photos/)).toBeOnTheScreen();
});
