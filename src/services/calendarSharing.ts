import { Platform } from 'react-native';

/** On Android, Google Calendar can hide its calendars from other apps, and no app can tell that it does. */
export const sharingAdvice = (): string | null =>
    Platform.OS === 'android'
        ? 'If you use Google Calendar, turn on its setting “Share Google Calendar data with other apps”.'
        : null;
