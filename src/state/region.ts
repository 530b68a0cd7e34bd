import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createFormats, type Formats } from '@/events/time/formats';
import { createZone, type Zone } from '@/events/time/zone';
import { readDeviceLocale, type DeviceLocale } from '@/services/locale';

export interface Region {
    locale: DeviceLocale;
    zone: Zone;
    formats: Formats;
}

export function regionOf(locale: DeviceLocale): Region {
    const zone = createZone(locale.timeZone);
    return { locale, zone, formats: createFormats(locale.languageTag, locale.uses24HourClock, zone) };
}

export const useRegion = create<Region>(() => regionOf(readDeviceLocale()));

/** The phone does not announce a new zone or clock setting, so this runs on every resume. */
export function refreshRegion(): void {
    const locale = readDeviceLocale();
    if (!shallow(locale, useRegion.getState().locale)) useRegion.setState(regionOf(locale));
}
