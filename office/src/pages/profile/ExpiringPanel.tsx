export function ExpiringPanel() {
  return null;
}
