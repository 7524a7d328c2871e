import { useRef } from 'react';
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
  const selectedActionRef = useRef<SheetAction>(null);

  function selectAction(action: SheetAction) {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction() {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onHidden={runSelectedAction}>
      <SheetContent>
        {actions.map((action) => (
          <MenuRow
            key={action.title}
            {...action}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </SheetContent>
    </BottomSheet>
  );
}
