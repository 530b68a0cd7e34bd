import { createZone, type Zone } from '@/events/zone';
import { readDeviceLocale } from '../locale';

const known = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
    let zone = known.get(name);
    if (!zone) known.set(name, (zone = createZone(name)));
    return zone;
}

/** Read for each call, because the phone can change zone while the app runs. */
export const deviceZone = (): Zone => zoneNamed(readDeviceLocale().timeZone);
