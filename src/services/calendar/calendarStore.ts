import { Platform } from 'react-native';
import type { CalendarStore } from '@/types/CalendarStore';
import { createAndroidPhone } from './android/androidPhone';
import { libraryOnlyPhone } from './android/libraryOnlyPhone';
import { iosPhone } from './ios/iosPhone';
import { bridge } from './system/bridge';
import { createSystemStore } from './system/createSystemStore';

const android = bridge ? createAndroidPhone(bridge) : libraryOnlyPhone;

export const isSampleCalendar: boolean = false;

export const calendarStore: CalendarStore = createSystemStore(
    Platform.OS === 'ios' ? iosPhone : android,
    bridge,
);
