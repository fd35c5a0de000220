import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'subtitle'> {
  actions: readonly MenuAction[];
}

/** A menu in a sheet. Selecting an action closes the sheet, then runs the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <RowGroup variant="plain">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleTone={action.isDestructive ? 'error' : 'default'}
            subtitle={action.description}
            icon={action.icon}
            iconTone={action.isDestructive ? 'error' : 'primary'}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
