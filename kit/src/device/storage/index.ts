export { clearPlainStorage, getStorageKey, plainStorage } from './plain-storage';
export { secureStorage } from './secure-storage';
