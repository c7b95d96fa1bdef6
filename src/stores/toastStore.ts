import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastState {
  /** A new object for each toast, so that a repeated message shows for its full time again. */
  toast: { message: string } | null;
  showToast: (message: string) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(set => ({
    toast: null,
    showToast: message => set({ toast: { message } }),
    hideToast: () => set({ toast: null }),
  }));
}
