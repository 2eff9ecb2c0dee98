export function DocumentApprovals() {
  return null;
}
