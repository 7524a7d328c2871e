import { create } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

interface ConfirmationState {
  /** Stays set while the dialog fades out. */
  request: ConfirmationRequest | null;
  isOpen: boolean;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  request: null,
  isOpen: false,
}));

/** iOS presents one modal at a time, so call this while no sheet is open. */
export function requestConfirmation(request: ConfirmationRequest): void {
  useConfirmationStore.setState({ request, isOpen: true });
}

export function closeConfirmation(): void {
  useConfirmationStore.setState({ isOpen: false });
}

export function acceptConfirmation(): void {
  const { request, isOpen } = useConfirmationStore.getState();
  if (!isOpen) return;
  closeConfirmation();
  request?.onConfirm();
}
