import { create } from 'zustand';

interface Confirmation {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmationState {
  pending: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>()(() => ({ pending: null }));

/** Shows a confirmation sheet, and resolves to the user's answer. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return new Promise<boolean>(resolve => {
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
  }).finally(() => useConfirmationStore.setState({ pending: null }));
}
