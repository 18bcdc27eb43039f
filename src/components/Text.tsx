import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '../theme/colors';
import type { FontWeight } from '../theme/typography';
import { useThemeColors } from '../theme/useTheme';

export type TextVariant =
  'display' | 'title' | 'heading' | 'subheading' | 'body' | 'caption' | 'micro';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
}

// Large variants scale less with the system's text size, as the platforms' own titles do.
const variants: Record<TextVariant, { className: string; weight: FontWeight; maxScale: number }> = {
  display: { className: 'text-display tracking-[-0.5px]', weight: 'bold', maxScale: 1.2 },
  title: { className: 'text-title tracking-[-0.3px]', weight: 'bold', maxScale: 1.4 },
  heading: { className: 'text-heading', weight: 'bold', maxScale: 1.6 },
  subheading: { className: 'text-subheading', weight: 'semibold', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
  micro: { className: 'text-micro', weight: 'medium', maxScale: 2 },
};

const weightClassNames: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  const defaults = variants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      className={clsx(
        'min-w-0',
        defaults.className,
        weightClassNames[weight ?? defaults.weight],
        className,
      )}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
