import type { ParseKeys } from 'i18next';
import { createStore } from 'zustand/vanilla';

export interface ToastContent {
  messageKey: ParseKeys;
  tone: 'positive' | 'neutral' | 'negative';
}

interface ToastState {
  toast: ToastContent | null;
  /** Replaces the visible toast. */
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
}

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast: { ...toast } }),
    hideToast: () => set({ toast: null }),
  }));
}
