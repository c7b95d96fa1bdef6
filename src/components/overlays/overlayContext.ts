import { createContext } from 'react';
import type { AppIconName } from '../controls/AppIcon';
import { useRequiredContext } from '../useRequiredContext';

export interface OverlayAction {
  label: string;
  isDestructive?: boolean;
  /** Called after the overlay closes. It may open another. */
  onPress?: () => void;
}

export interface MenuItem extends OverlayAction {
  icon: AppIconName;
  disabled?: boolean;
}

export interface Menu {
  title: string;
  items: MenuItem[];
}

export interface Dialog {
  title: string;
  message: string;
  /** In reading order, with the dismissing action first. */
  actions: OverlayAction[];
}

export interface Overlays {
  showMenu: (menu: Menu) => void;
  showDialog: (dialog: Dialog) => void;
  closeOverlay: () => void;
}

export const OverlayContext = createContext<Overlays | null>(null);
OverlayContext.displayName = 'OverlayContext';

/** Separate from `OverlayContext`, so that opening a menu renders no row or card. */
export const IsOverlayOpenContext = createContext(false);

export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext);
}
