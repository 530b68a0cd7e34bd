import { createZone, type Zone } from '@/events/time/zone';
import { readDeviceLocale } from '../locale';

const zones = new Map<string, Zone>();

/** The zone that an event is stored in. */
export function clockNamed(name: string): Zone {
    let zone = zones.get(name);
    if (!zone) zones.set(name, (zone = createZone(name)));
    return zone;
}

/** Read for each call, because the phone can change zone while the app runs. */
export const deviceZone = (): Zone => clockNamed(readDeviceLocale().timeZone);
