/** The link that dials a number. The 0 in "+44 (0)20" is not dialled. */
export function telUrl(phone: string): string {
  const dialled = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialled.replace(/[^+\d]/g, '')}`;
}
