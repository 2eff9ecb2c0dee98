/** Any other kind of link could start another app, or travel unencrypted. */
export function isOpenableLink(url: string): boolean {
  return /^(https:\/\/|mailto:|tel:)/i.test(url);
}
