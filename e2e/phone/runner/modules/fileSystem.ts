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

  return {
    expo: {
      FileSystem: {
        FileSystemFile: File,
        FileSystemDirectory: Entry,
        FileSystemUploadTask: ExpoEmitter,
        FileSystemDownloadTask: ExpoEmitter,
        cacheDirectory: 'file:///cache/',
        documentDirectory: 'file:///documents/',
      },
    },
  };
};
