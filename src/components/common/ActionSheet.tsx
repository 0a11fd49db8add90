import { useRef } from 'react';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetControlProps } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  destructive?: boolean;
  disabled?: boolean;
  /** Called after the sheet has closed, so it may open another sheet or a native picker. */
  onPress(): void;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  message?: string;
  actions: readonly SheetAction[];
}

/** Keep it rendered and toggle `visible`: unmounting it in `onClose` drops the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const selectedAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction) {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction() {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          titleColor={action.destructive ? 'negative' : 'text'}
          subtitle={action.description}
          leading={
            <IconTile
              icon={action.icon}
              tone={action.destructive ? 'negative' : 'accent'}
              size={40}
            />
          }
          trailing={null}
          disabled={action.disabled}
          onPress={() => selectAction(action)}
        />
      ))}
    </Sheet>
  );
}
