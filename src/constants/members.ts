export const ROLES = ['firefighter', 'officer', 'prevention', 'admin'] as const;
export const EMPLOYMENTS = ['part_time', 'full_time'] as const;
