export const flagNames = ['alumniPersona', 'aidEstimator', 'waitlistAlerts'] as const;
export type Flag = (typeof flagNames)[number];
export type Flags = Record<Flag, boolean>;

export const allFlagsOff: Flags = { alumniPersona: false, aidEstimator: false, waitlistAlerts: false };
