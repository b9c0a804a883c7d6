import { create } from 'zustand';

export const useLockStore = create(() => ({ isContentVisible: true, isUnlocked: true }));
