import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonAction } from './Button';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends ButtonAction {
  destructive?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A sheet of actions for a custom trigger. It closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ label, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            destructive={destructive}
            showChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ActionMenuProps {
  /** The button's accessible name, and the sheet's title unless `title` is given. */
  label: string;
  title?: string;
  icon?: LucideIcon;
  actions: readonly MenuAction[];
}

/** An ellipsis button that opens an ActionSheet. */
export function ActionMenu({
  label,
  title = label,
  icon = Ellipsis,
  actions,
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        color={icon === Ellipsis ? 'muted' : 'text'}
        label={label}
        aria-haspopup="dialog"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
