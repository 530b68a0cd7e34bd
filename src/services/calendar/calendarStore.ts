import { Platform } from 'react-native';
import type { CalendarStore } from '@/types/CalendarStore';
import { createAndroidBackend } from './android/androidBackend';
import { libraryOnlyBackend } from './android/libraryOnlyBackend';
import { iosBackend } from './ios/iosBackend';
import { bridge } from './system/bridge';
import { createSystemStore } from './system/createSystemStore';

const android = bridge ? createAndroidBackend(bridge) : libraryOnlyBackend;

export const isSampleCalendar: boolean = false;

export const calendarStore: CalendarStore = createSystemStore(
    Platform.OS === 'ios' ? iosBackend : android,
    bridge,
);
