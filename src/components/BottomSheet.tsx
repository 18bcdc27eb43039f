import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '../theme/ThemeScope';
import { IconButton } from './IconButton';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { CloseSheetContext, useSheetMotion } from './useSheetMotion';

export interface SheetProps {
  isVisible: boolean;
  /** Called after the user has dismissed the sheet and it has slid out. */
  onClose: () => void;
  title: string;
}

interface BottomSheetProps extends SheetProps {
  children: ReactNode;
  footer?: ReactNode;
  isDismissible?: boolean;
}

/**
 * iOS presents one Modal at a time. A sheet above another must be its child, and a sheet must not
 * open in the render that closes another.
 */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  children,
  footer,
  isDismissible = true,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const motion = useSheetMotion(isVisible, onClose);

  function closeSheet(): void {
    if (isDismissible) motion.slideOut();
  }

  const header = (
    <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-1">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} label={t('action.close')} onPress={closeSheet} />
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onRequestClose={closeSheet}
    >
      {/* On Android a Modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <CloseSheetContext value={closeSheet}>
            <SheetPanel
              motion={motion}
              header={header}
              isDraggable={isDismissible}
              onRequestClose={closeSheet}
            >
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-3 px-5 pb-4"
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-1 px-5 pb-3 pt-1">{footer}</View> : null}
            </SheetPanel>
          </CloseSheetContext>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
