// Pickers and views deal in percent-encoded uris, the file system and the
// printer in bare paths.

export function toUri(path: string) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toPath(uri: string) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
