import { useRef } from 'react';
import BottomSheet, { type BottomSheetProps } from '@/components/ui/BottomSheet';
import CreatorSearch, { type CreatorSearchProps } from './CreatorSearch';

type CreatorSearchSheetProps = CreatorSearchProps &
  Pick<BottomSheetProps, 'title' | 'isOpen' | 'onClose'>;

/** Reports the selection after the sheet has closed, so that the callback can open another modal. */
export default function CreatorSearchSheet({
  suggestions,
  onSelect,
  onSelectName,
  ...sheetProps
}: CreatorSearchSheetProps) {
  const pendingCallbackRef = useRef<() => void>(null);

  function closeSheet(callback: () => void) {
    pendingCallbackRef.current = callback;
    sheetProps.onClose();
  }

  function runPendingCallback() {
    pendingCallbackRef.current?.();
    pendingCallbackRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} heightRatio={0.9} onHidden={runPendingCallback}>
      <CreatorSearch
        suggestions={suggestions}
        onSelect={(creator) => closeSheet(() => onSelect(creator))}
        onSelectName={onSelectName && ((name) => closeSheet(() => onSelectName(name)))}
      />
    </BottomSheet>
  );
}
