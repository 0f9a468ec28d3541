import { callApi } from './apiClient';
import type { Page, QueryParameters, Schemas } from './apiTypes';

export type Certification = Schemas['Certification'];
export type CertificationDetail = Schemas['CertificationDetail'];
export type CertificationInput = Schemas['NewCertification'] & { id?: string };
export type CertificationQuery = QueryParameters<'get', '/certifications'>;

export function listCertifications(query: CertificationQuery): Promise<Page<Certification>> {
  return callApi('get', '/certifications', { query });
}

export function getCertification(id: string): Promise<CertificationDetail> {
  return callApi('get', '/certifications/{id}', { path: { id } });
}

export function saveCertification({
  id,
  memberId,
  ...fields
}: CertificationInput): Promise<CertificationDetail> {
  return id
    ? callApi('patch', '/certifications/{id}', { path: { id }, body: fields })
    : callApi('post', '/certifications', { body: { memberId, ...fields } });
}

export function deleteCertification(id: string): Promise<void> {
  return callApi('delete', '/certifications/{id}', { path: { id } });
}
