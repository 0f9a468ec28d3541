import { sql } from 'kysely';

/** True for the latest certification of its series: by issue date, then by expiry date. */
export const isCurrentCertification = sql<boolean>`NOT EXISTS (
  SELECT FROM certifications AS renewal
  WHERE renewal.member_id = certifications.member_id
    AND renewal.series_key = certifications.series_key
    AND (renewal.issued_on, coalesce(renewal.expires_on, 'infinity'), renewal.id)
      > (certifications.issued_on, coalesce(certifications.expires_on, 'infinity'), certifications.id)
)`;
