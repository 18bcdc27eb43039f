import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from '../../components/Photo';

interface ZoomablePhotoProps {
  photoId: string;
  width: number;
  height: number;
  onZoomChange: (isZoomed: boolean) => void;
}

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/** A full-size photo that zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomablePhoto({
  photoId,
  width,
  height,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function reportZoom(isNowZoomed: boolean): void {
    setIsZoomed(isNowZoomed);
    onZoomChange(isNowZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(reportZoom, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(reportZoom, !isZoomed);
    });

  // The offset is a fraction of the overflow, so it shrinks to nothing as the photo zooms out.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const overflow = Math.max(1, (width * (scale.get() - 1)) / 2);
      const { x, y } = offset.get();
      offset.set({
        x: clamp(x + changeX / overflow, -1, 1),
        y: clamp(y + changeY / overflow, -height / width, height / width),
      });
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (width * (scale.get() - 1)) / 2;
    return {
      transform: [
        { translateX: offset.get().x * overflow },
        { translateY: offset.get().y * overflow },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-x">
      <View collapsable={false} className="overflow-hidden" style={{ width, height }}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Photo photoId={photoId} size="full" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
