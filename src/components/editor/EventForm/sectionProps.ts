import type { Draft, Editing } from '@/events/editing/draft';
import type { Problems } from '@/events/editing/problems';

export interface SectionProps {
    editing: Editing;
    problems: Problems;
    /** What is typed during a save would be lost, so nothing can be. */
    saving: boolean;
    onChange: (change: Partial<Draft>) => void;
}
