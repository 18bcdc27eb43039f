import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  key: string;
  label: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
  time?: string;
  description?: string;
}

const markerClassNames: Record<TimelineStep['state'], string> = {
  done: 'bg-primary',
  current: 'border-[6px] border-primary',
  upcoming: 'border-2 border-inputBorder',
  failed: 'bg-dangerFill',
};

function TimelineRow({
  step,
  nextStep,
}: {
  step: TimelineStep;
  nextStep?: TimelineStep;
}): ReactElement {
  const { t } = useTranslation('common');
  const isUpcoming = step.state === 'upcoming';
  const labelParts = [step.label, t(`timelineState.${step.state}`), step.time, step.description];
  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(', ')} className="flex-row gap-3">
      <View className="items-center">
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            markerClassNames[step.state],
          )}
        >
          {step.state === 'done' && <Icon icon={Check} size={14} color="white" />}
          {step.state === 'failed' && <Icon icon={X} size={14} color="white" />}
        </View>
        {nextStep && (
          <View
            className={clsx(
              'w-0.5 flex-1',
              nextStep.state === 'upcoming' ? 'bg-border' : 'bg-primary',
            )}
          />
        )}
      </View>
      <View className={clsx('flex-1 gap-0.5 pt-px', nextStep && 'pb-3.5')}>
        <View className="flex-row gap-3">
          <Text
            weight={isUpcoming ? 'regular' : 'semibold'}
            color={isUpcoming ? 'secondary' : 'text'}
            className="flex-1"
          >
            {step.label}
          </Text>
          {step.time ? (
            <Text variant="caption" color="secondary" className="max-w-[50%] pt-0.5 text-right">
              {step.time}
            </Text>
          ) : null}
        </View>
        {step.description ? (
          <Text variant="caption" color="secondary">
            {step.description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineRow key={step.key} step={step} nextStep={steps[index + 1]} />
      ))}
    </View>
  );
}
