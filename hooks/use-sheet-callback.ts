import { useRef } from 'react';

/** Delays a callback until a BottomSheet has closed, because iOS presents one modal at a time. */
export function useSheetCallback(onClose: () => void) {
  const callbackRef = useRef<() => void>(null);

  function closeSheet(callback: () => void): void {
    callbackRef.current = callback;
    onClose();
  }

  function handleHidden(): void {
    callbackRef.current?.();
    callbackRef.current = null;
  }

  return { closeSheet, handleHidden };
}
