import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenLayoutContext, useBodyStyle } from './screenLayout';

/** Space below the caret for the field's border and its error message. */
const FIELD_CLEARANCE = 56;

export function FormBody({ children }: { children: ReactNode }): ReactElement {
  const { footerHeight } = useContext(ScreenLayoutContext);
  const bodyStyle = useBodyStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      contentContainerStyle={bodyStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
