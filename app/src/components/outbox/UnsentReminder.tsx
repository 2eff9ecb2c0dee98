export function UnsentReminder() {
  return null;
}
