import type { EditorTask } from '@/types/EditorTask';

export type StackRoutes = {
    Main: undefined;
    Editor: EditorTask;
};

export type TabRoutes = {
    Timeline: undefined;
    Settings: undefined;
};
