import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../components/BottomSheet';
import { SheetCloseButton } from '../components/SheetCloseButton';
import type { DateTimePickerProps } from './dateTimePicker';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderInput: (selection: Date, onSelect: (date: Date) => void) => ReactElement;
}

/** Holds the selection of an inline date or time input until the user confirms it. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement {
  const { isVisible, title, value, onConfirm, onClose, renderInput } = props;
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Date | null>(null);

  function closeSheet(): void {
    setSelection(null);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      footer={
        <SheetCloseButton label={t('action.done')} onPress={() => onConfirm(selection ?? value)} />
      }
    >
      {renderInput(selection ?? value, setSelection)}
    </BottomSheet>
  );
}
