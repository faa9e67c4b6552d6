export const ARCHES = ['upper', 'lower'] as const;
export type Arch = (typeof ARCHES)[number];
