import type { Draft, Editing } from '@/events/editing/draft';
import type { Problems } from '@/events/editing/problems';

export interface SectionProps {
    editing: Editing;
    problems: Problems;
    onChange: (change: Partial<Draft>) => void;
}
