import { create } from 'zustand';

export const useEditorPresence = create<{ open: boolean }>(() => ({ open: false }));
