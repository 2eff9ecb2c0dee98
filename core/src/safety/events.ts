export type SafetyEvents = Record<never, never>;
