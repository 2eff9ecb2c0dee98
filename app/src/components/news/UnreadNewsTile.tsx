export function UnreadNewsTile() {
  return null;
}
