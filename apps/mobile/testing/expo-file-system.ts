/** The addresses of the files that exist. */
export const files = new Set<string>();

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  uri: string;

  constructor(parent: { uri: string }, name: string) {
    this.uri = `${parent.uri}/${name}`;
  }

  create() {}
}

export class File extends Directory {
  static downloadFileAsync = jest.fn(async (_url: string, file: File) => void files.add(file.uri));

  get exists() {
    return files.has(this.uri);
  }

  rename(name: string) {
    files.delete(this.uri);
    this.uri = this.uri.replace(/[^/]+$/, name);
    files.add(this.uri);
  }
}
