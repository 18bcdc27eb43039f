import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BottomSheet, type SheetProps } from './BottomSheet';
import { RowContent } from './RowContent';

/** iOS ignores a request to present a sheet or a picker while another is being dismissed. */
const DISMISSAL_DELAY_MS = 150;

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const runAction = (action: SheetAction): void => {
    sheetProps.onClose();
    setTimeout(action.onPress, DISMISSAL_DELAY_MS);
  };
  return (
    <BottomSheet {...sheetProps}>
      <View className="-mx-4">
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            onPress={() => runAction(action)}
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
    </BottomSheet>
  );
}
