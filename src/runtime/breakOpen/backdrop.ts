import { makeMutable } from 'react-native-reanimated';
import { BEATS, eased, OPEN_MS } from '@/timeline/breakOpen/beats';
import { presenceOf } from '@/timeline/breakOpen/course';
import { breakOpenForm, breakOpens } from './inFlight';

/** For the top bar and the tab bar. */
export const chromeOpacity = makeMutable(1);
export const labelOpacity = makeMutable(1);

/** With no halo to look at, more of the corridor stays in sight. */
const PLAIN_DIMMING = 0.72;

/** As last sent. Each write is a job for the UI thread. */
const sent = { chrome: 1, labels: 1 };

/** How far the corridor has given way, in milliseconds of the break-open. */
export const backdropMs = (): number => Math.max(0, ...breakOpens.map(presenceOf)) * OPEN_MS;

export const corridorDimming = (): number =>
    breakOpenForm() === 'shatter'
        ? eased(backdropMs(), BEATS.dim)
        : eased(backdropMs(), BEATS.plainDim) * PLAIN_DIMMING;

export function fadeBackdrop(): void {
    const ms = backdropMs();
    const [chrome, labels] = [1 - eased(ms, BEATS.barsFade), 1 - eased(ms, BEATS.labelsFade)];
    if (chrome !== sent.chrome) chromeOpacity.set((sent.chrome = chrome));
    if (labels !== sent.labels) labelOpacity.set((sent.labels = labels));
}
