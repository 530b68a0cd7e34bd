import { clockNamed } from '@/events/repeat/span';
import type { Zone } from '@/events/time/zone';
import { readDeviceLocale } from '../locale';

/** Read for each call, because the phone can change zone while the app runs. */
export const deviceZone = (): Zone => clockNamed(readDeviceLocale().timeZone);
