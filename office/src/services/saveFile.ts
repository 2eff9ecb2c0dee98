/** Hands a file to the browser's downloads. */
export function saveFile(name: string, content: Blob | string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
