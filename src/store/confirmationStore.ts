import { create } from 'zustand';
import { waitForModalDismissal } from '../platform/modalDismissal';

interface Confirmation {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmationState {
  pending: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  hostIds: string[];
}

export const useConfirmationStore = create<ConfirmationState>()(() => ({
  pending: null,
  hostIds: [],
}));

/** Returns the function that unregisters the host. */
export function registerConfirmationHost(hostId: string): () => void {
  useConfirmationStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useConfirmationStore.setState(({ hostIds }) => ({
      hostIds: hostIds.filter(id => id !== hostId),
    }));
}

/** Shows a confirmation sheet, and resolves to the user's answer once the sheet has closed. */
export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>(resolve => {
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
  });
  useConfirmationStore.setState({ pending: null });
  await waitForModalDismissal('sheet');
  return isConfirmed;
}
