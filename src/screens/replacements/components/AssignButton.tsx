import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useAssignReplacement, useReplacementCandidates } from '../../../hooks/replacements';
import type { Replacement } from '../../../services/replacements';
import { CandidateSheet } from '../../shifts/components/CandidateSheet';

interface AssigneeSheetProps {
  replacement: Replacement;
  onClose(): void;
}

function AssigneeSheet({ replacement, onClose }: AssigneeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [allStations, setAllStations] = useState(replacement.allStations);
  const query = useReplacementCandidates(replacement.id, allStations);
  const assignReplacement = useAssignReplacement(replacement.id);
  return (
    <CandidateSheet
      title={t('replacements.request.assignTitle')}
      query={query}
      allStations={allStations}
      onChangeAllStations={setAllStations}
      onAssign={memberId => assignReplacement.mutate(memberId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function AssignButton({ replacement }: { replacement: Replacement }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="large"
        label={t('replacements.actions.assign')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AssigneeSheet replacement={replacement} onClose={() => setIsOpen(false)} />}
    </>
  );
}
