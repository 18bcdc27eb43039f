import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
        {Array.from({ length: count }, (_, index) => (
          <Card key={index}>
            <View className="flex-row items-center gap-3">
              <View className="h-11 w-11 rounded-control bg-border" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-3/4 rounded-full bg-border" />
                <View className="h-3 w-1/2 rounded-full bg-border" />
              </View>
            </View>
            <View className="h-2 rounded-full bg-border" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
