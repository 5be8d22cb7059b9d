import type { Action } from './ActionButton';
import { DividedRows } from './DividedRows';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Action {
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** `false` entries are skipped, so that an action can depend on a condition. */
  actions: readonly (MenuAction | false)[];
}

/** A list of actions. It closes before the chosen action runs. */
export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <DividedRows>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.isDestructive ? 'error' : 'success'}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </DividedRows>
    </Sheet>
  );
}
