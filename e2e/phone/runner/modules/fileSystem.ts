import { ExpoEmitter } from '../engine/expoObjects';
import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

/** The phone's files, by their `file:` address. */
export const filesOf = stateOf((_phone: Phone) => new Map<string, Buffer>());

export const standIn: StandIn = (app) => {
  const files = filesOf(app.phone);

  class Entry extends ExpoEmitter {
    constructor(private readonly address: string) {
      super();
    }
    get uri(): string {
      return this.address;
    }
    validatePath(): void {}
  }

  class File extends Entry {
    get exists(): boolean {
      return files.has(this.uri);
    }
    get size(): number {
      return files.get(this.uri)?.length ?? 0;
    }
    write(content: string | Uint8Array): void {
      files.set(this.uri, Buffer.from(content));
    }
    delete(): void {
      if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    bytes(): Promise<Uint8Array> {
      return app.later(() => {
        const content = files.get(this.uri);
        if (!content) throw new Error(`${this.uri} does not exist`);
        return new app.global.Uint8Array(content);
      });
    }
    async text(): Promise<string> {
      return Buffer.from(await this.bytes()).toString();
    }
  }

  class Directory extends Entry {
    private get contents(): string[] {
      const start = this.uri.replace(/\/?$/, '/');
      return [...files.keys()].filter((uri) => uri.startsWith(start));
    }
    listAsRecords(): { uri: string; isDirectory: boolean }[] {
      const depth = this.uri.replace(/\/$/, '').split('/').length + 1;
      const uris = this.contents.map((uri) => uri.split('/').slice(0, depth).join('/'));
      return [...new Set(uris)].map((uri) => ({ uri, isDirectory: !files.has(uri) }));
    }
    delete(): void {
      for (const uri of this.contents) files.delete(uri);
    }
  }

  return {
    expo: {
      FileSystem: {
        FileSystemFile: File,
        FileSystemDirectory: Directory,
        FileSystemUploadTask: ExpoEmitter,
        FileSystemDownloadTask: ExpoEmitter,
        cacheDirectory: 'file:///cache/',
        documentDirectory: 'file:///documents/',
      },
    },
  };
};
