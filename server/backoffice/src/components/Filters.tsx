import { ChevronDown, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../generated/limits';
import { useFilterParams } from '../hooks/use-filter-params';
import { Segments } from './Segments';

interface FilterProps<Option> {
  /** The URL parameter that holds the value. */
  name: string;
  label: string;
  options: readonly [Option, ...Option[]];
  renderOption(option: Option): ReactNode;
}

/** The first option is the default. */
export function SegmentFilter<Option extends string>({
  name,
  ...props
}: FilterProps<Option>): ReactNode {
  const { getOption, setValue } = useFilterParams();
  const [defaultOption] = props.options;
  return (
    <Segments
      {...props}
      value={getOption(name, props.options) ?? defaultOption}
      onChange={(option) => setValue(name, option === defaultOption ? '' : option)}
    />
  );
}

export function SelectFilter<Option extends string>({
  name,
  label,
  options,
  renderOption,
  anyLabel,
}: FilterProps<Option> & { anyLabel: string }): ReactNode {
  const { getOption, setValue } = useFilterParams();
  return (
    <div className="select">
      <select
        aria-label={label}
        value={getOption(name, options) ?? ''}
        onChange={(event) => setValue(name, event.target.value)}
      >
        <option value="">{anyLabel}</option>
        {options.map((option) => (
          <option key={option} value={option}>
            {renderOption(option)}
          </option>
        ))}
      </select>
      <ChevronDown />
    </div>
  );
}

export function SearchFilter({ name, label }: { name: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { getText, setValue } = useFilterParams();
  return (
    <form
      role="search"
      className="search"
      action={(form) => setValue(name, String(form.get(name)).trim())}
    >
      <input
        type="search"
        name={name}
        aria-label={label}
        placeholder={label}
        defaultValue={getText(name)}
        maxLength={limits.searchLength.max}
        onChange={(event) => event.target.value === '' && setValue(name, '')}
      />
      <button className="icon-button" aria-label={t('queue.search')}>
        <Search />
      </button>
    </form>
  );
}
