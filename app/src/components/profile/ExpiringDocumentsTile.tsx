export function ExpiringDocumentsTile() {
  return null;
}
