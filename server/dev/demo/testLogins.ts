import type { MemberRole } from '../../src/db/schema.generated.ts';

interface TestLogin {
  role: MemberRole;
  displayName: string;
  email: string;
}

export const TEST_LOGINS: Record<MemberRole, TestLogin> = {
  firefighter: { role: 'firefighter', displayName: 'Léa Tremblay', email: 'pompier@tocsin.test' },
  officer: { role: 'officer', displayName: 'Marc Gagnon', email: 'officier@tocsin.test' },
  admin: { role: 'admin', displayName: 'Hélène Bergeron', email: 'direction@tocsin.test' },
  prevention: {
    role: 'prevention',
    displayName: 'Karim Belkacem',
    email: 'prevention@tocsin.test',
  },
};
