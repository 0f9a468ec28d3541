import type { ReactNode } from 'react';
import { Button } from './common/Button';
import { Row } from './common/Row';

const AFFIRMATIVE_ACTIONS = ['accept', 'approve'];

interface DecisionButtonsProps<Action> {
  actions: Action[];
  /** The action whose request is in progress. */
  pendingAction: Action | undefined;
  getLabel(action: Action): string;
  onPress(action: Action): void;
}

/** A screen's footer for the actions that the server allows on a request. */
export function DecisionButtons<Action extends string>({
  actions,
  pendingAction,
  getLabel,
  onPress,
}: DecisionButtonsProps<Action>): ReactNode {
  return (
    <Row>
      {actions.map(action => {
        const isAffirmative = AFFIRMATIVE_ACTIONS.includes(action);
        return (
          <Button
            key={action}
            size="large"
            variant={isAffirmative ? 'filled' : 'outlined'}
            icon={isAffirmative ? 'check' : undefined}
            label={getLabel(action)}
            isBusy={action === pendingAction}
            disabled={pendingAction !== undefined && action !== pendingAction}
            onPress={() => onPress(action)}
          />
        );
      })}
    </Row>
  );
}
