import { screen } from '@testing-library/react-native';
import type { Photo } from '../../src/records/types';
import { renderApp, sendEvent } from '../screen/renderApp';
import { storeEntry } from '../storeEntry';
import { createTestDevice } from '../testDevice';
import { storePhotos } from './storePhotos';

/** Opens an entry with the bullets `gate` and `fence`. The second has the photos. */
export async function renderPhotoEditor(fieldsList: Partial<Photo>[]) {
  const device = await createTestDevice();
  const { bullets } = await storeEntry(device, 'Notes', '- gate\n- fence');
  const photos = await storePhotos(device, bullets[1]!, fieldsList);
  await renderApp(device);
  await sendEvent(screen.getByText('Notes'), 'press');
  return { device, photos };
}

export function listThumbnails(
  queries: Pick<typeof screen, 'queryAllByRole'> = screen,
) {
  return queries.queryAllByRole('button', { name: /^Photo \d+ of \d+$/ });
}
