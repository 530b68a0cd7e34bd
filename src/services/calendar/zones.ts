import { IANAZone } from 'luxon';
import { fixedClock, type Clock } from '@/events/repeat/span';
import { createZone, type Zone } from '@/events/time/zone';
import { MINUTE } from '@/Limits';
import { readDeviceLocale } from '../locale';

const zones = new Map<string, Zone>();
const fixedClocks = new Map<string, Clock>();

function zoneNamed(name: string): Zone {
    let zone = zones.get(name);
    if (!zone) zones.set(name, (zone = createZone(name)));
    return zone;
}

/** Read for each call, because the phone can change zone while the app runs. */
export const deviceZone = (): Zone => zoneNamed(readDeviceLocale().timeZone);

/** The zone that an event is stored in. As on Android, "GMT+05:30" is an offset and an unknown name is UTC. */
export function clockNamed(name: string): Clock {
    const known = zones.get(name) ?? fixedClocks.get(name);
    if (known) return known;
    const offset = /^GMT([+-])(\d\d?):?(\d\d)?$/.exec(name);
    if (!offset && IANAZone.isValidZone(name)) return zoneNamed(name);

    const minutes = offset ? Number(`${offset[1]}1`) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0)) : 0;
    const clock = fixedClock(name, minutes * MINUTE);
    fixedClocks.set(name, clock);
    return clock;
}
