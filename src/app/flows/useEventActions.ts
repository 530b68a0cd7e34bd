import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { blankFields, copiedFields } from '@/events/editing/startingFields';
import { titleOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { showFailure } from '@/state/notice';
import { usePreferences } from '@/state/preferences';
import { ask } from '@/state/question';
import type { EventFields, EventRecord } from '@/types/Calendar';
import type { EditorTask } from '@/types/EditorTask';
import type { StackRoutes } from '../routes';
import { askScope } from './askScope';
import { deleteEvent } from './eventWrites';

const MENU = [
    { label: 'Edit', value: 'edit' },
    { label: 'Copy', value: 'copy' },
    { label: 'Delete', value: 'remove', destructive: true },
] as const;

const writableCalendars = async () =>
    (await calendarStore.listCalendars()).filter(({ writable }) => writable);

const explainNoCalendar = () =>
    ask({
        title: 'No calendar to save to',
        message:
            'None of this phone’s calendars takes new events. Add a calendar or an account in your calendar app, then try again.',
        choices: [],
        dismissLabel: 'OK',
    });

function createEventActions(openEditor: (task: EditorTask) => void) {
    async function openNew(fieldsIn: (calendarId: string) => EventFields, copyOf?: EventRecord) {
        const calendars = await writableCalendars();
        const wanted = calendars.find(({ id }) => id === copyOf?.calendarId);
        const calendarId = wanted?.id ?? (await calendarStore.defaultCalendarId());
        if (calendarId === null) await explainNoCalendar();
        else openEditor({ fields: fieldsIn(calendarId), calendars, copyOf });
    }

    const create = (start: number) =>
        openNew((id) => blankFields(start, id, usePreferences.getState().defaultReminderMinutes));

    const copy = (event: EventRecord) => openNew((id) => copiedFields(event, id), event);

    async function edit(event: EventRecord) {
        const scope = await askScope('edit', event);
        if (scope)
            openEditor({ fields: event, calendars: await writableCalendars(), target: { event, scope } });
    }

    async function remove(event: EventRecord) {
        const scope = await askScope('delete', event);
        if (scope) await deleteEvent(event, scope);
    }

    async function showMenu(event: EventRecord) {
        const writable = (await writableCalendars()).some(({ id }) => id === event.calendarId);
        const chosen = await ask({
            title: titleOf(event),
            message: writable ? undefined : 'This calendar is read-only.',
            choices: MENU.filter(({ value }) => writable || value === 'copy'),
        });
        if (chosen) await { edit, copy, remove }[chosen](event);
    }

    const reported =
        <Subject>(flow: (subject: Subject) => Promise<void>) =>
        (subject: Subject): Promise<void> =>
            flow(subject).catch(showFailure);

    return {
        create: reported(create),
        edit: reported(edit),
        copy: reported(copy),
        remove: reported(remove),
        showMenu: reported(showMenu),
    };
}

/** Everything that the timeline and the card can do to an event. A failure is shown in a toast. */
export function useEventActions() {
    const navigation = useNavigation<NavigationProp<StackRoutes>>();
    return useMemo(() => createEventActions((task) => navigation.navigate('Editor', task)), [navigation]);
}
