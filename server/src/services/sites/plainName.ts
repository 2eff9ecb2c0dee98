/** The ways in which people type one name come to one value. */
export function plainName(name: string): string {
  return name
    .normalize()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'");
}
