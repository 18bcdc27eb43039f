import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../theme/ThemeScope';
import { IconButton } from './IconButton';
import { GUTTER } from './screenLayout';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
}

interface BottomSheetProps extends SheetProps {
  children: ReactNode;
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <SlideIn offsetY={0} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
        </SlideIn>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + GUTTER }]}
        >
          <SlideIn offsetY={96} style={styles.panel}>
            <View
              onAccessibilityEscape={onClose}
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-4">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t('action.close')} onPress={onClose} />
              </View>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-3 px-5 pb-4"
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-1 px-5 pb-3 pt-1">{footer}</View> : null}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

// Class names do not reach Reanimated's views.
const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
});
