import type { ReactNode } from 'react';
import { useRouteParams } from '../../navigation/hooks';
import { SetDetail } from './components/SetDetail';

export default function PpeSetScreen(): ReactNode {
  return <SetDetail memberId={useRouteParams<'PpeSet'>().memberId} />;
}
