import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface StepProgressProps {
  /** Counts from 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('step', { step, stepCount })}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1 flex-1 rounded-full', index < step ? 'bg-primary' : 'bg-border')}
        />
      ))}
    </View>
  );
}
