import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { blankFields, copiedFields } from '@/events/editing/startingFields';
import { keyOf, titleOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { sharingAdvice } from '@/services/calendarSharing';
import { useAgenda } from '@/state/agenda';
import { usePreferences } from '@/state/preferences';
import { ask } from '@/state/question';
import { useRegion } from '@/state/region';
import type { CalendarRef, EventFields, EventRecord } from '@/types/Calendar';
import type { EditorTask } from '@/types/EditorTask';
import type { StackRoutes } from '../routes';
import { askAbout } from './askAbout';
import { askScope } from './askScope';
import { deleteEvent } from './eventWrites';
import { createFlowRunner, withProgress, type Wait } from './runFlow';

const MENU = [
    { label: 'Edit', value: 'edit' },
    { label: 'Copy', value: 'copy' },
    { label: 'Delete', value: 'remove', destructive: true },
] as const;

async function writableCalendars(wait: Wait) {
    const { calendars, calendarsKnown } = useAgenda.getState();
    const all = calendarsKnown ? calendars : await wait(calendarStore.listCalendars());
    return all.filter(({ writable }) => writable);
}

/** The phone's default, unless the user has hidden it and shows another that takes events. */
async function calendarForNew(calendars: CalendarRef[], wait: Wait): Promise<string | undefined> {
    const preferred = await wait(calendarStore.defaultCalendarId());
    const { hiddenCalendarIds } = usePreferences.getState();
    const shown = calendars.filter(({ id }) => !hiddenCalendarIds.includes(id));
    const candidates = shown.length > 0 ? shown : calendars;
    return (candidates.find(({ id }) => id === preferred) ?? candidates[0])?.id;
}

const explainNoCalendar = () =>
    ask({
        title: 'No calendar to save to',
        message: [
            'None of this phone’s calendars takes new events. Add a calendar or an account in your calendar app, then try again.',
            sharingAdvice(),
        ]
            .filter(Boolean)
            .join(' '),
        choices: [],
        dismissLabel: 'OK',
    });

function createEventActions(navigation: NavigationProp<StackRoutes>) {
    const runFlow = createFlowRunner(() => navigation.isFocused());
    const openEditor = (task: EditorTask) =>
        navigation.navigate('Editor', {
            ...task,
            weekStart: calendarStore.keepsWeekStart ? usePreferences.getState().weekStart : undefined,
        });

    async function openNew(wait: Wait, fieldsIn: (calendarId: string) => EventFields, copyOf?: EventRecord) {
        const calendars = await writableCalendars(wait);
        const own = calendars.find(({ id }) => id === copyOf?.calendarId);
        const calendarId = own?.id ?? (await calendarForNew(calendars, wait));
        if (calendarId === undefined) await explainNoCalendar();
        else openEditor({ fields: fieldsIn(calendarId), calendars, copyOf });
    }

    const create = (start: number) =>
        runFlow(`create ${start}`, (wait) =>
            openNew(wait, (id) => blankFields(start, id, usePreferences.getState().defaultReminderMinutes)),
        );

    const eventFlow =
        (name: string, flow: (event: EventRecord, wait: Wait) => Promise<void>) => (event: EventRecord) =>
            runFlow(`${name} ${keyOf(event)}`, (wait) => flow(event, wait));

    const copy = eventFlow('copy', (event, wait) =>
        openNew(wait, (id) => copiedFields(event, id, useRegion.getState().zone), event),
    );

    const edit = eventFlow('edit', async (event, wait) => {
        const calendars = await writableCalendars(wait);
        const refusals = await wait(calendarStore.refusals(event));
        const scope = await askScope('edit', event, refusals);
        if (scope) openEditor({ fields: event, calendars, target: { event, scope, refusals } });
    });

    const remove = eventFlow('remove', async (event, wait) => {
        const scope = await askScope('delete', event, await wait(calendarStore.refusals(event)));
        if (scope) await withProgress(deleteEvent(event, scope));
    });

    const showMenu = eventFlow('menu', async (event, wait) => {
        const writable = (await writableCalendars(wait)).some(({ id }) => id === event.calendarId);
        const chosen = await askAbout(event, {
            title: titleOf(event),
            message: writable ? undefined : 'This calendar is read-only.',
            choices: MENU.filter(({ value }) => writable || value === 'copy'),
        });
        if (chosen) void { edit, copy, remove }[chosen](event);
    });

    return { create, edit, copy, remove, showMenu };
}

/** Everything that the timeline and the card can do to an event. A failure is shown in a toast. */
export function useEventActions() {
    const navigation = useNavigation<NavigationProp<StackRoutes>>();
    return useMemo(() => createEventActions(navigation), [navigation]);
}
