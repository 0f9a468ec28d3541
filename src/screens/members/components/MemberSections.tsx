import type { ReactNode } from 'react';
import { TwoColumns } from '../../../components/common/TwoColumns';
import { useMembership } from '../../../hooks/useMembership';
import type { Member } from '../../../services/members';
import { canViewPrivateRecords } from '../../../utils/permissions';
import { MemberDocumentsSection } from '../../memberDocuments/components/MemberDocumentsSection';
import { MemberPpeSection } from '../../ppe/components/MemberPpeSection';
import { MemberHoursSection } from '../../shifts/components/MemberHoursSection';
import { UpcomingShiftsSection } from '../../shifts/components/UpcomingShiftsSection';
import { CertificationsSection } from '../../training/components/CertificationsSection';
import { TrainingRecordsSection } from '../../training/components/TrainingRecordsSection';
import { MemberCard } from './MemberCard';
import { MemberDetails } from './MemberDetails';

export function MemberSections({ member }: { member: Member }): ReactNode {
  const { member: viewer } = useMembership();
  const identity = (
    <>
      <MemberCard member={member} />
      <MemberDetails member={member} />
    </>
  );
  const shifts = member.active && <UpcomingShiftsSection memberId={member.id} />;
  if (!canViewPrivateRecords(viewer, member))
    return <TwoColumns first={identity} second={shifts} />;

  return (
    <TwoColumns
      first={
        <>
          {identity}
          {shifts}
          <MemberHoursSection memberId={member.id} />
        </>
      }
      second={
        <>
          <CertificationsSection member={member} />
          <TrainingRecordsSection member={member} />
          <MemberPpeSection member={member} />
          {!member.anonymized && <MemberDocumentsSection member={member} />}
        </>
      }
    />
  );
}
