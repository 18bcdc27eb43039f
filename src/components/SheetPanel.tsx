import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { GUTTER } from './screenLayout';
import type { SheetMotion } from './useSheetMotion';

const DRAG_START_DISTANCE = 8;
/** A release closes the sheet beyond this part of its height, or above this speed in points a second. */
const CLOSING_FRACTION = 0.3;
const CLOSING_VELOCITY = 800;

interface SheetPanelProps {
  motion: SheetMotion;
  onRequestClose: () => void;
  isDraggable: boolean;
  /** The part that can be dragged. The children may scroll, so they cannot. */
  header: ReactNode;
  children: ReactNode;
}

/** The scrim and the moving surface of a BottomSheet. */
export function SheetPanel({
  motion: { hiddenFraction, slideIn },
  onRequestClose,
  isDraggable,
  header,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The window's height keeps the panel off screen until it has been measured.
  const panelHeight = useSharedValue(useWindowDimensions().height);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * panelHeight.get() }],
  }));

  const drag = Gesture.Pan()
    .withTestId('sheetDrag')
    .enabled(isDraggable)
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => {
      hiddenFraction.set(Math.max(0, translationY) / panelHeight.get());
    })
    .onEnd(({ translationY, velocityY }, isReleased) => {
      const isFarOrFast =
        translationY > CLOSING_FRACTION * panelHeight.get() || velocityY > CLOSING_VELOCITY;
      scheduleOnRN(isReleased && isFarOrFast ? onRequestClose : slideIn);
    });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onRequestClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + GUTTER }]}
      >
        <Animated.View
          style={[styles.panel, panelStyle]}
          onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
        >
          <View
            onAccessibilityEscape={onRequestClose}
            className="shrink rounded-t-sheet bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
                {header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

// Class names do not reach Reanimated's views.
const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
});
