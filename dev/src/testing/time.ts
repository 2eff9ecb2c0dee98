/** An instant on the day of every test: Monday 1 March 2027, when London keeps UTC. */
export function today(time: string): string {
  return `2027-03-01T${time}:00.000Z`;
}

/** Every test begins a quarter of an hour before the usual shift. */
export const START_TIME = today('08:45');
