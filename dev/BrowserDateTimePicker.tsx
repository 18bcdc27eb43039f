import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../src/adapters/dateTimePicker';
import { DateTimeSheet } from '../src/adapters/DateTimeSheet';
import { fontFamilies } from '../src/theme/typography';
import { useColorSchemeName, useThemeColors } from '../src/theme/useTheme';
import { toCalendarDate } from '../src/utils/calendarDate';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, maximumDate } = props;
  const colorScheme = useColorSchemeName();
  const colors = useThemeColors();

  function renderInput(selection: Date, onSelect: (date: Date) => void): ReactElement {
    const parts = { date: toCalendarDate(selection), time: format(selection, 'HH:mm') };
    const formatBound = (bound?: Date): string | undefined =>
      mode === 'date' && bound ? toCalendarDate(bound) : undefined;

    return (
      <input
        type={mode}
        aria-label={title}
        defaultValue={parts[mode]}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate)}
        style={{
          colorScheme,
          color: colors.text,
          backgroundColor: colors.surface,
          fontFamily: fontFamilies.regular,
          fontSize: 16,
          padding: 14,
          borderWidth: 1,
          borderRadius: 12,
        }}
        onChange={({ target }) => {
          if (target.value) {
            const typedParts = { ...parts, [mode]: target.value };
            onSelect(parseISO(`${typedParts.date}T${typedParts.time}`));
          }
        }}
      />
    );
  }

  return <DateTimeSheet {...props} renderInput={renderInput} />;
}
