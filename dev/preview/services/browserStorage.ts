import type {StorageService} from '@/services/deviceServices';

export const browserStorage: StorageService = {
  getString: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: key => localStorage.removeItem(key),
};
