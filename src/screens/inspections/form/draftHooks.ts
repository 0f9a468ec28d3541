import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DEVICE_QUERY_OPTIONS } from '../../../hooks/deviceQuery';
import { readDraft, writeDraft } from './draftStorage';
import type { InspectionFormValues } from './formValues';

export type DraftStatus = 'unchanged' | 'saved' | 'failed';

/** The draft as it was when the screen opened, or null. */
export function useStoredDraft(targetId: string): UseQueryResult<InspectionFormValues | null> {
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['inspectionDraft', targetId],
    queryFn: () => readDraft(targetId),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useDraftAutosave(targetId: string, values: InspectionFormValues): DraftStatus {
  const [initialValues] = useState(values);
  const [status, setStatus] = useState<DraftStatus>('unchanged');
  useEffect(() => {
    if (values === initialValues) return;
    writeDraft(targetId, values).then(
      () => setStatus('saved'),
      () => setStatus('failed'),
    );
  }, [targetId, values, initialValues]);
  return status;
}
