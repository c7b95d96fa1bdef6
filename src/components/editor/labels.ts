import type { TFunction } from 'i18next';
import type { Bullet, Entry } from '../../records/types';

export function getTitleLabel({ title }: Entry, t: TFunction): string {
  return title.trim() || t('common.untitled');
}

export function getBulletLabel({ text }: Bullet, t: TFunction): string {
  return text.trim() || t('editor.bullet');
}
