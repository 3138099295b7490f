import type { ReactElement } from 'react';

import { Row, RowGroup, type RowProps } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<
  RowProps,
  'icon' | 'subtitle' | 'destructive' | 'disabled'
> {
  label: string;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'footer'> {
  actions: SheetAction[];
}

/** A list of actions. Pressing one calls `onDismiss`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <Row
            key={label}
            {...rowProps}
            title={label}
            trailing={null}
            onPress={() => {
              sheetProps.onDismiss();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
