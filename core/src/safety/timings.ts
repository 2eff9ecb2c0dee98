export const safetyTimings = {
  /** These two count from when a check fell due. */
  missedAfterMin: 10,
  escalatedAfterMin: 15,
  /** Lets queued answers follow a check-in that reached the server late. */
  graceAfterCheckInMin: 0.5,
  noCheckInAfterMin: 15,
  /** These two count from the shift's end. */
  noCheckOutAfterMin: 30,
  checksStopAfterMin: 12 * 60,
  mailAgainAfterMin: 5,
} as const;
