import type { ReactNode } from 'react';
import { useMembership } from '../../../hooks/useMembership';
import type { Member } from '../../../services/members';
import { canViewPrivateRecords } from '../../../utils/permissions';
import { MemberDocumentsSection } from '../../memberDocuments/components/MemberDocumentsSection';
import { MemberPpeSection } from '../../ppe/components/MemberPpeSection';
import { MemberHoursSection } from '../../shifts/components/MemberHoursSection';
import { UpcomingShiftsSection } from '../../shifts/components/UpcomingShiftsSection';
import { CertificationsSection } from '../../training/components/CertificationsSection';
import { TrainingRecordsSection } from '../../training/components/TrainingRecordsSection';

export function MemberRecords({ member }: { member: Member }): ReactNode {
  const { member: viewer } = useMembership();
  return (
    <>
      {member.active && <UpcomingShiftsSection memberId={member.id} />}
      {canViewPrivateRecords(viewer, member) && (
        <>
          <MemberHoursSection memberId={member.id} />
          <CertificationsSection member={member} />
          <TrainingRecordsSection member={member} />
          <MemberPpeSection member={member} />
          <MemberDocumentsSection member={member} />
        </>
      )}
    </>
  );
}
