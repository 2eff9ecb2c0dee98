export function UnreadMessagesTile() {
  return null;
}
