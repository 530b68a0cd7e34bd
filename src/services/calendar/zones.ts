import { createZone, knownZone, type Zone } from '@/events/time/zone';
import { readDeviceLocale } from '../locale';

/** The zone that an event is stored in. */
export const clockNamed = (name: string): Zone => knownZone(name) ?? createZone(name);

/** Read for each call, because the phone can change zone while the app runs. */
export const deviceZone = (): Zone => clockNamed(readDeviceLocale().timeZone);
