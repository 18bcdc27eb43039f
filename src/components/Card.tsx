import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { cardShadow } from '../theme/shadows';
import { toneStyles, type Tone } from '../theme/tones';

interface CardProps {
  children: ReactNode;
  stripTone?: Tone;
  isHighlighted?: boolean;
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function Card({
  children,
  stripTone,
  isHighlighted = false,
  isPadded = true,
  onPress,
  accessibilityLabel,
  className,
}: CardProps): ReactElement {
  const cardClassName = clsx(
    'overflow-hidden rounded-card bg-surface',
    isPadded && 'gap-3 p-4',
    className,
  );
  const content = (
    <>
      {stripTone && (
        <View
          className={clsx(
            'absolute left-0 right-0 top-0 h-1',
            toneStyles[stripTone].stripClassName,
          )}
        />
      )}
      {isHighlighted && <View className="absolute inset-0 rounded-card border-2 border-savings" />}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} className={cardClassName} style={cardShadow}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-80')}
      style={cardShadow}
    >
      {content}
    </Pressable>
  );
}
