import BottomSheet, { type BottomSheetProps } from '@/components/ui/BottomSheet';
import { useSheetCallback } from '@/hooks/use-sheet-callback';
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
  const { closeSheet, handleHidden } = useSheetCallback(sheetProps.onClose);

  return (
    <BottomSheet {...sheetProps} heightRatio={0.9} onHidden={handleHidden}>
      <CreatorSearch
        suggestions={suggestions}
        onSelect={(creator) => closeSheet(() => onSelect(creator))}
        onSelectName={onSelectName && ((name) => closeSheet(() => onSelectName(name)))}
      />
    </BottomSheet>
  );
}
