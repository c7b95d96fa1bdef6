import { storeEntry } from '../storeEntry';
import { loadTransferApp, storeBulletPhoto } from './transferDevice';

export const GARDEN_OUTLINE = '- Fence >\n  - [x] Stain\n- Seeds';

/** An app with one entry, written in the past, whose last bullet has a photo. */
export async function loadGardenApp() {
  const app = await loadTransferApp();
  const { entry, bullets } = await storeEntry(
    app.device,
    'Garden',
    GARDEN_OUTLINE,
    {
      updatedAt: '2026-05-01T10:00:00.000Z',
    },
  );
  const seedsBullet = bullets.at(-1)!;
  const photo = await storeBulletPhoto(app.device, seedsBullet);
  return { ...app, entry, bullets, seedsBullet, photo };
}
