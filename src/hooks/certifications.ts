import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  deleteCertification,
  getCertification,
  listCertifications,
  saveCertification,
  type Certification,
  type CertificationDetail,
  type CertificationInput,
  type CertificationQuery,
} from '../services/certifications';
import { FORM_MUTATION } from '../services/queryClient';
import type { Mutation } from './queryTypes';
import { usePagedQuery, type PagedQuery, type PagedQueryDefinition } from './usePagedQuery';

const CERTIFICATION_META = { topics: ['training', 'members'] };

export function buildCertificationsQuery(
  query: CertificationQuery,
): PagedQueryDefinition<Certification> {
  return {
    queryKey: ['certifications', 'list', query],
    fetchPage: cursor => listCertifications({ ...query, cursor }),
    meta: CERTIFICATION_META,
  };
}

export function useCertifications(query: CertificationQuery): PagedQuery<Certification> {
  return usePagedQuery(buildCertificationsQuery(query));
}

export function useCertification(id: string): UseQueryResult<CertificationDetail> {
  return useQuery({
    queryKey: ['certifications', id],
    queryFn: () => getCertification(id),
    meta: CERTIFICATION_META,
  });
}

export function useSaveCertification(): Mutation<CertificationInput, CertificationDetail> {
  return useMutation({ mutationFn: saveCertification, meta: FORM_MUTATION });
}

export function useDeleteCertification(): Mutation<string> {
  return useMutation({ mutationFn: deleteCertification });
}
