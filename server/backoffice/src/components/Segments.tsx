import type { ReactNode } from 'react';

interface SegmentsProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  renderOption(option: Option): ReactNode;
  onChange(option: Option): void;
}

export function Segments<Option extends string | number>({
  label,
  options,
  value,
  renderOption,
  onChange,
}: SegmentsProps<Option>): ReactNode {
  return (
    <div className="segments" role="group" aria-label={label}>
      {options.map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {renderOption(option)}
        </button>
      ))}
    </div>
  );
}
