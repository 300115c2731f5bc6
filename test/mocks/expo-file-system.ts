/** The content of each existing file, by URI. */
export const fileContents = new Map<string, Uint8Array>();

class File {
  readonly uri: string;

  constructor(directoryUri: string, name: string) {
    this.uri = `${directoryUri}/${name}`;
  }

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  writeSync(content: Uint8Array): void {
    fileContents.set(this.uri, content);
  }

  delete(): void {
    if (!fileContents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export const expoFileSystem = { File, Paths: { cache: 'file:///cache' } };
