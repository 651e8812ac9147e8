import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. The content security policy keeps foreign scripts from reading this. */
export const secureStorage: StateStorage = localStorage;
