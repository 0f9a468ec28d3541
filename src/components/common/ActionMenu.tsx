import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { closeThenRun } from '../../platform/modalDismissal';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Menu, type MenuProps } from './Menu';

export interface MenuAction extends Action {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  /** `false` entries are skipped, so that a caller can write `canEdit && { … }`. */
  actions: (MenuAction | false)[];
}

export function ActionSheet({ actions, ...menuProps }: ActionMenuProps & MenuProps): ReactNode {
  return (
    <Menu {...menuProps}>
      {actions
        .filter(action => action !== false)
        .map(action => (
          <ListRow
            key={action.label}
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? 'error' : 'neutral'} />
            }
            title={action.label}
            subtitle={action.description}
            hidesChevron
            onPress={() => void closeThenRun(menuProps.onClose, action.onPress)}
          />
        ))}
    </Menu>
  );
}

/** The "more" button and its menu. Renders nothing when there is no action. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions}
          anchorRef={anchorRef}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
