import type { Formats } from '@/events/formats';
import type { Zone } from '@/events/zone';
import type { Camera } from '../camera';
import type { Tick } from '../ruler';
import type { Silhouette } from '../silhouettes';
import type { ViewState } from '../view';
import type { Box } from './label';
import type { Occupancy } from './occupancy';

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
