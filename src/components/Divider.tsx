import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={clsx('h-px bg-border', className)} />;
}
