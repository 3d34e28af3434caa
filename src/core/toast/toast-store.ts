import type { ParseKeys } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import type { AppError } from '../errors/app-error';
import { createStoreContext } from '../state/store-context';

export interface ToastContent {
  readonly tone: 'error' | 'success' | 'info';
  readonly messageKey: ParseKeys;
  readonly detail?: string;
}

export interface ToastStore {
  readonly toast: ToastContent | null;
  readonly showToast: (
    tone: ToastContent['tone'],
    messageKey: ParseKeys
  ) => void;
  readonly showError: (error: AppError) => void;
  readonly dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastStore> {
  return createStore((set) => ({
    toast: null,
    showToast: (tone, messageKey) => set({ toast: { tone, messageKey } }),
    showError: ({ code, detail }) =>
      set({ toast: { tone: 'error', messageKey: `errors.${code}`, detail } }),
    dismissToast: () => set({ toast: null }),
  }));
}

export const [ToastStoreContext, useToastStore] =
  createStoreContext<ToastStore>();
