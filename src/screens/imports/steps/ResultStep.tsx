import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { EmptyState } from '../../../components/EmptyState';
import { useInviteImportedMembers } from '../../../hooks/imports';
import { useAppNavigation, type AppNavigation } from '../../../navigation/hooks';
import type { Import, ImportEntityType, ImportResult } from '../../../services/imports';
import { RowCounts } from '../components/RowCounts';
import { RowErrorSection } from '../components/RowErrorSection';
import { StepScreen } from '../components/StepScreen';

const LIST_OPENERS: Record<ImportEntityType, (navigation: AppNavigation) => void> = {
  station: navigation => navigation.popTo('Stations'),
  member: navigation => navigation.popTo('Members'),
  asset: navigation => navigation.popTo('Assets'),
  ppe: navigation => navigation.popTo('Ppe'),
  certification: navigation => navigation.popTo('Training', { tab: 'renewals' }),
  building: navigation => navigation.popTo('Prevention', { tab: 'buildings' }),
  water_point: navigation => navigation.popTo('Prevention', { tab: 'water-points' }),
};

interface ResultStepProps {
  preview: Import;
  result: ImportResult;
  onRestart(): void;
}

function InvitationNotice({ importId, count }: { importId: string; count: number }): ReactNode {
  const { t } = useTranslation();
  const { mutate: inviteMembers, isPending, isSuccess } = useInviteImportedMembers();
  if (isSuccess)
    return <Notice tone="success" message={t('members.invitations.sent', { count })} />;
  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{t('imports.result.notInvited')}</Text>
        <Text variant="secondary">{t('imports.result.notInvitedHint')}</Text>
      </View>
      <Button
        variant="outlined"
        icon="email-outline"
        label={t('members.invitations.submit', { count })}
        isBusy={isPending}
        onPress={() => inviteMembers(importId)}
      />
    </Card>
  );
}

export function ResultStep({ preview, result, onRestart }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, entityType } = preview;
  const invitableCount = result.invitableMemberIds.length;
  return (
    <StepScreen entityType={entityType} step="result">
      <EmptyState
        icon="check-circle-outline"
        title={t('imports.result.title', { count: result.createdRowCount })}
        message={t('imports.result.message')}
        action={{ label: t('common.done'), onPress: () => LIST_OPENERS[entityType](navigation) }}
        secondaryAction={{ label: t('imports.result.restart'), onPress: onRestart }}
      />
      {invitableCount > 0 && <InvitationNotice importId={id} count={invitableCount} />}
      <RowCounts {...result} />
      <RowErrorSection preview={preview} />
    </StepScreen>
  );
}
