import type { Formats } from '@/events/time/formats';
import type { Zone } from '@/events/time/zone';
import type { Camera } from '../camera/camera';
import type { Silhouette } from '../camera/silhouettes';
import type { ViewState } from '../camera/view';
import type { Box } from './label';
import type { Occupancy } from './occupancy';
import type { Tick } from './ruler';

/** All that the placing of labels depends on. */
export interface LabelScene {
    view: ViewState;
    camera: Camera;
    ticks: Tick[];
    silhouettes: Silhouette[];
    now: number;
    zone: Zone;
    formats: Formats;
    /** The user's text size, as far as labels follow it. */
    textScale: number;
    /** Covered by a banner. */
    reserved: Box | null;
}

/** What is left of the screen. A title needs both; a leader, which may cross a capsule, only the second. */
export interface Room {
    /** Free of capsules and lines. */
    clear: Occupancy;
    unlettered: Occupancy;
}
