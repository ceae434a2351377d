import {
  DiskFullError,
  type FileSystemService,
} from '@/services/FileSystemService';

/** A file's size is the length of its text. A downloaded image holds its URL. */
export class MemoryFileSystem implements FileSystemService {
  readonly files = new Map<string, string>();
  capacityBytes = 1e9;

  async readText(path: string) {
    const text = this.files.get(path);
    if (text === undefined) {
      throw new Error(`file ${path} does not exist`);
    }
    return text;
  }

  async writeText(path: string, text: string) {
    if (text.length > (await this.getFreeBytes())) {
      throw new DiskFullError(path);
    }
    this.files.set(path, text);
  }

  async downloadImage(url: string, path: string) {
    await this.writeText(path, url);
    return url.length;
  }

  async listFiles(directoryPath: string) {
    const prefix = `${directoryPath}/`;
    return [...this.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, text]) => ({
        name: path.slice(prefix.length),
        sizeBytes: text.length,
      }));
  }

  async removeDirectory(directoryPath: string) {
    for (const {name} of await this.listFiles(directoryPath)) {
      this.files.delete(`${directoryPath}/${name}`);
    }
  }

  async getFreeBytes() {
    return [...this.files.values()].reduce(
      (freeBytes, text) => freeBytes - text.length,
      this.capacityBytes,
    );
  }

  async getFileUri(path: string) {
    return `file:///${path}`;
  }
}
