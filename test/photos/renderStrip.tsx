import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AppStoresContext } from '../../src/components/appContext';
import { EditorContext } from '../../src/components/editor/editorContext';
import PhotoStrip from '../../src/components/photos/PhotoStrip';
import { createI18n } from '../../src/i18n/createI18n';
import type { Photo } from '../../src/records/types';
import { storeEntry } from '../storeEntry';
import { createTestDevice, loadTestStores } from '../testDevice';
import { storePhotos } from './storePhotos';

/** Renders one strip alone, with spies in place of the account store's photo actions. */
export async function renderStrip(fieldsList: Partial<Photo>[]) {
  const device = await createTestDevice();
  const { entry, bullets } = await storeEntry(device, 'Notes', '- fence');
  const photos = await storePhotos(device, bullets[0]!, fieldsList);
  const stores = await loadTestStores(device);
  const actions = { retryUpload: jest.fn(), prioritizeDownload: jest.fn() };
  stores.account.setState(actions);
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <AppStoresContext value={stores}>
        <EditorContext value={await stores.editors.openEntry(entry.id)}>
          <NavigationContainer>
            <PhotoStrip bulletId={bullets[0]!.id} />
          </NavigationContainer>
        </EditorContext>
      </AppStoresContext>
    </I18nextProvider>,
  );
  return { photos, ...actions };
}
