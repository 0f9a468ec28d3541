import { resolveCertification } from '../../certifications/rules.ts';
import { newCertificationSchema, type NewCertification } from '../../certifications/schemas.ts';
import { buildKey } from '../values/text.ts';
import { MEMBER_FIELD } from './commonFields.ts';
import type { EntityDefinition } from './definition.ts';
import { getManagedMember } from './scope.ts';

export const certificationDefinition: EntityDefinition<NewCertification> = {
  fields: [
    { ...MEMBER_FIELD, isRequired: true },
    {
      key: 'name',
      type: 'text',
      labels: { fr: 'Certification', en: 'Certification' },
      aliases: 'certificat, certificate, cours, course, formation, training, titre, title, nom',
      isRequired: true,
    },
    {
      key: 'issuedOn',
      type: 'date',
      labels: { fr: 'Date d’obtention', en: 'Issue date' },
      aliases: `obtention, obtenue le, obtenu le, date de délivrance, délivrée le, date d’émission,
        date issued, issued, completed, date`,
      isRequired: true,
    },
    {
      key: 'expiresOn',
      type: 'date',
      labels: { fr: 'Date d’expiration', en: 'Expiry date' },
      aliases: 'expiration, expire le, échéance, date d’échéance, expiration date, expiry, expires',
      hints: {
        fr: 'Par défaut : selon la validité du cours',
        en: 'Default: from the course’s validity',
      },
    },
  ],
  schema: newCertificationSchema,
  listIdentityKeys: ({ memberId, name, issuedOn }) => [buildKey(memberId, name, issuedOn)],
  buildRows: (certification, references) => {
    getManagedMember(references, certification.memberId);
    const course = references.coursesByKey.get(buildKey(certification.name));
    return { certifications: [resolveCertification(certification, course, references.today)] };
  },
};
