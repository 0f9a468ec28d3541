import type { ReactNode } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { OFFICER_ROLES } from '../../utils/permissions';
import { Inventory } from './components/Inventory';
import { SetDetail } from './components/SetDetail';

export default function PpeScreen(): ReactNode {
  const { member } = useMembership();
  return OFFICER_ROLES.includes(member.role) ? <Inventory /> : <SetDetail memberId={member.id} />;
}
