import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { RowContent } from './RowContent';
import { useCloseSheet } from './useSheetMotion';

/** iOS ignores a request to present a sheet or a picker while another is being dismissed. */
const DISMISSAL_DELAY_MS = 100;

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

function ActionList({ actions }: Pick<ActionSheetProps, 'actions'>): ReactElement {
  const closeSheet = useCloseSheet();
  const selectedAction = useRef<SheetAction | null>(null);

  // The list unmounts with its Modal, so the delay starts then, however long that render takes.
  useEffect(
    () => () => {
      if (selectedAction.current) setTimeout(selectedAction.current.onPress, DISMISSAL_DELAY_MS);
    },
    [],
  );

  function selectAction(action: SheetAction): void {
    selectedAction.current = action;
    closeSheet();
  }

  return (
    <View className="-mx-4">
      {actions.map((action) => (
        <Pressable
          key={action.label}
          role="button"
          onPress={() => selectAction(action)}
          className="rounded-control active:bg-background"
        >
          <RowContent
            label={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
          />
        </Pressable>
      ))}
    </View>
  );
}

/** Runs the chosen action after the sheet has closed, so that it may open another. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ActionList actions={actions} />
    </BottomSheet>
  );
}
