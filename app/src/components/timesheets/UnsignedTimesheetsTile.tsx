export function UnsignedTimesheetsTile() {
  return null;
}
