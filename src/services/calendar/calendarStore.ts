import { Platform } from 'react-native';
import type { CalendarStore } from '@/types/CalendarStore';
import { createAndroidBackend } from './android/androidBackend';
import { libraryOnlyBackend } from './android/libraryOnlyBackend';
import { createIosBackend } from './ios/iosBackend';
import { createStore } from './store/createStore';
import { bridge } from './system/bridge';

const android = bridge ? createAndroidBackend(bridge) : libraryOnlyBackend;

export const isSampleCalendar: boolean = false;

export const calendarStore: CalendarStore = createStore(
    Platform.OS === 'ios' ? createIosBackend(bridge) : android,
);
