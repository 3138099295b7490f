import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called when the toast times out or is replaced, unless `action` was pressed. */
  onExpire?: () => void;
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

function replaceToast(toast: Toast | undefined): void {
  const previous = useToastStore.getState().toast;
  useToastStore.setState({ toast });
  previous?.onExpire?.();
}

export function showToast(toast: Toast): void {
  replaceToast(toast);
}

export function expireToast(): void {
  replaceToast(undefined);
}

export function runToastAction(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: undefined });
  toast?.action?.onPress();
}
