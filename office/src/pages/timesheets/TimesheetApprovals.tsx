export function TimesheetApprovals() {
  return null;
}
