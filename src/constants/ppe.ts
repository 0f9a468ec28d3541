export const PPE_TYPES = ['coat', 'pants', 'helmet', 'gloves', 'boots', 'hood'] as const;
export const PPE_CONDITIONS = ['new', 'good', 'worn'] as const;
export const CLEANING_REASONS = ['scheduled', 'exposure'] as const;
export const DISPOSAL_METHODS = ['destroyed', 'training', 'returned_to_manufacturer'] as const;
export const INSPECTION_LEVELS = ['routine', 'advanced'] as const;
