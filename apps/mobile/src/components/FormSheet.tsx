import { useState, type ReactElement } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'visible'> {
  isDirty: boolean;
}

/** A sheet that asks for confirmation before it closes while `isDirty` is true. */
export function FormSheet({ isDirty, onDismiss, ...sheetProps }: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        visible
        {...sheetProps}
        onDismiss={isDirty ? () => setIsConfirming(true) : onDismiss}
      />
      <DiscardDialog
        visible={isConfirming}
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
