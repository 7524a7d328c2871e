import { useSheetCallback } from '@/hooks/use-sheet-callback';
import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import MenuRow, { type MenuRowProps } from './MenuRow';
import SheetContent from './SheetContent';

export interface SheetAction extends Pick<
  MenuRowProps,
  'title' | 'description' | 'icon' | 'isDestructive'
> {
  onPress: () => void;
}

interface ActionSheetProps extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'title' | 'description'
> {
  actions: SheetAction[];
}

/** Runs the selected action after the sheet has closed, so that the action can open another modal. */
export default function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { closeSheet, handleHidden } = useSheetCallback(sheetProps.onClose);

  return (
    <BottomSheet {...sheetProps} onHidden={handleHidden}>
      <SheetContent>
        {actions.map((action) => (
          <MenuRow
            key={action.title}
            {...action}
            hasChevron={false}
            onPress={() => closeSheet(action.onPress)}
          />
        ))}
      </SheetContent>
    </BottomSheet>
  );
}
