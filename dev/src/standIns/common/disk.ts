export type Disk = ReturnType<typeof createDisk>;

type Folder = 'temporary' | 'kept' | 'downloads';

/** A phone's folders. Each uri is an object URL, which a browser can show. */
export function createDisk() {
  const entries = new Map<string, { folder: Folder; file: File }>();

  return {
    write(folder: Folder, file: File) {
      const uri = URL.createObjectURL(file);
      entries.set(uri, { folder, file });
      return uri;
    },
    read(uri: string) {
      const entry = entries.get(uri);
      if (!entry) throw new Error(`There is no file at ${uri}.`);
      return entry.file;
    },
    list: (folder: Folder) =>
      [...entries]
        .filter(([, entry]) => entry.folder === folder)
        .map(([uri, { file }]) => ({ uri, name: file.name })),
    remove(uri: string) {
      URL.revokeObjectURL(uri);
      entries.delete(uri);
    },
    clear(folder: Folder) {
      this.list(folder).forEach(({ uri }) => this.remove(uri));
    },
  };
}
