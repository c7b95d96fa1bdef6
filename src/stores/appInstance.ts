import type { i18n } from 'i18next';
import { createI18n } from '../i18n/createI18n';
import type { Services } from '../platform/services';
import { loadAppStores, type AppStores } from './appStores';

interface AppInstance {
  i18n: i18n;
  /** Loads the stores once, and again only after a failure. Adopts the device's current language. */
  loadStores: () => Promise<AppStores>;
}

const instancesByServices = new WeakMap<Services, AppInstance>();

function createAppInstance(services: Services): AppInstance {
  const i18n = createI18n(services.getLocale().languageTag);
  let stores: Promise<AppStores> | null = null;
  return {
    i18n,
    loadStores: async () => {
      await i18n.changeLanguage(services.getLocale().languageTag);
      try {
        return await (stores ??= loadAppStores(services, i18n.t));
      } catch (error) {
        stores = null;
        throw error;
      }
    },
  };
}

/**
 * Android mounts App again, in the same runtime, when the font size or language changes.
 * Every mount shares one instance, because two write queues would overwrite each other.
 */
export function getAppInstance(services: Services): AppInstance {
  const instance =
    instancesByServices.get(services) ?? createAppInstance(services);
  instancesByServices.set(services, instance);
  return instance;
}
