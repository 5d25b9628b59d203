import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface SnackbarState {
  message: SnackbarMessage | null;
  /** Replaces the visible message. */
  showSnackbar: (message: SnackbarMessage) => void;
  hideSnackbar: () => void;
}

export function createSnackbarStore(): StoreApi<SnackbarState> {
  return createStore((set) => ({
    message: null,
    showSnackbar: (message) => set({ message }),
    hideSnackbar: () => set({ message: null }),
  }));
}
