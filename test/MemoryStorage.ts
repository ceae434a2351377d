import type {StorageService} from '@/services/deviceServices';

export class MemoryStorage implements StorageService {
  readonly values = new Map<string, string>();

  getString(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.values.set(key, value);
  }

  remove(key: string) {
    this.values.delete(key);
  }
}
