import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;

interface SlideInProps {
  /** Where the content starts, relative to its final position. */
  offsetY: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Animates on mount. Reanimated skips the animation when the system asks for reduced motion. */
export function SlideIn({ offsetY, style, children }: SlideInProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
