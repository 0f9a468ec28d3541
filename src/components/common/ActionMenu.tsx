import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from './Button';
import { CardList } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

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

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionMenuProps & { onClose(): void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <CardList>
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
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
      </CardList>
    </Sheet>
  );
}

/** The "more" button and its sheet. Renders nothing when there is no action. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
