import { create } from 'zustand';
import { fallsIn } from '@/events/time/occurrence';
import { onResume } from '@/services/appActivity';
import { calendarStore } from '@/services/calendar/calendarStore';
import { sharingAdvice } from '@/services/calendarSharing';
import { around, covers, drawnRange, type ViewState } from '@/timeline/camera/view';
import type { CalendarRef, EventRecord, TimeRange } from '@/types/Calendar';
import { usePreferences } from './preferences';

export interface Agenda {
    /** Every calendar, hidden ones included. */
    calendars: CalendarRef[];
    /** False until the store has first listed them. */
    calendarsKnown: boolean;
    /** The loaded events of the visible calendars. */
    events: EventRecord[];
    /** What `events` covers. Null until the visible calendars have answered. */
    range: TimeRange | null;
    /** Says what could not be loaded the last time. */
    failure: string | null;
    /** Says what is missing although the load worked, so that trying again would not help. */
    notice: string | null;
    /** The user's own write has yet to show in `events`. */
    behind: boolean;
}

export const useAgenda = create<Agenda>(() => ({
    calendars: [],
    calendarsKnown: false,
    events: [],
    range: null,
    failure: null,
    notice: null,
    behind: false,
}));

/** The visible span, and one more on each side. */
const BUFFER_SPANS = 1.5;
const MIN_NOTICE_GAP_MS = 500;
const NOT_LOADED = { failure: "Couldn't load your calendars" };

let wanted: TimeRange | null = null;
let asked: TimeRange | null = null;
let fetching = false;
let outdated = false;
/** Counts of change notices: all so far, up to the user's last write, and up to the start of the last load. */
const notices = { heard: 0, atOwnWrite: 0, loaded: 0 };

/** The events of the visible calendars. One that cannot be read keeps those that it has in `lastKnown`. */
export async function listVisible(range: TimeRange, calendars: CalendarRef[], lastKnown: EventRecord[]) {
    const { hiddenCalendarIds } = usePreferences.getState();
    const visibleIds = calendars.map(({ id }) => id).filter((id) => !hiddenCalendarIds.includes(id));
    const { events, failedCalendarIds, notice } = await calendarStore.listEvents(visibleIds, range);
    const failed = calendars.filter(({ id }) => failedCalendarIds.includes(id));
    const kept = failed.flatMap(({ id }) => lastKnown.filter(({ calendarId }) => calendarId === id));
    return { events: events.concat(kept), failed, notice };
}

async function eventsIn(range: TimeRange, calendars: CalendarRef[]): Promise<Partial<Agenda>> {
    const { events, failed, notice } = await listVisible(range, calendars, useAgenda.getState().events);
    return {
        events,
        range,
        notice: calendars.length === 0 ? sharingAdvice() : notice,
        failure: failed.length > 0 ? `Couldn't load ${failed.map(({ title }) => title).join(', ')}` : null,
    };
}

async function load(): Promise<void> {
    const calendars = await calendarStore.listCalendars().catch(() => null);
    const range = (asked = wanted);
    if (!calendars) return useAgenda.setState(NOT_LOADED);
    const { hiddenCalendarIds } = usePreferences.getState();
    const answer = range ? await eventsIn(range, calendars).catch(() => NOT_LOADED) : { failure: null };
    const viewHasLeft = range && !(wanted && fallsIn(range, wanted));
    const othersAreVisible = hiddenCalendarIds !== usePreferences.getState().hiddenCalendarIds;
    if (!viewHasLeft && !othersAreVisible) useAgenda.setState({ calendars, calendarsKnown: true, ...answer });
}

function publishBehind() {
    const behind = notices.loaded < notices.atOwnWrite;
    if (behind !== useAgenda.getState().behind) useAgenda.setState({ behind });
}

/** On a slow store a saved event is missing for a while. Unless that is said, the user adds it again. */
export function awaitOwnWrite(): void {
    notices.atOwnWrite = notices.heard;
    publishBehind();
}

/** One fetch runs at a time, so answers come in order, and a burst of requests costs one more fetch. */
async function catchUp(): Promise<void> {
    if (fetching) return;
    fetching = true;
    while (outdated || (wanted && wanted !== asked)) {
        outdated = false;
        const { heard } = notices;
        await load();
        notices.loaded = heard;
        publishBehind();
    }
    fetching = false;
}

export function refetchAgenda(): Promise<void> {
    outdated = true;
    return catchUp();
}

/** Says what the timeline draws. More is fetched once that leaves the buffer. */
export function wantRangeOf(view: ViewState): void {
    if (wanted && covers(wanted, drawnRange(view))) return;
    wanted = around(view, BUFFER_SPANS);
    void catchUp();
}

/** A sync sends notices by the thousand. The first reloads at once, and the last is never dropped. */
function followChanges(): () => void {
    let gap: ReturnType<typeof setTimeout> | undefined;
    let noticed = false;
    const reloadIfNoticed = () => {
        gap = noticed ? setTimeout(reloadIfNoticed, MIN_NOTICE_GAP_MS) : undefined;
        if (noticed) void refetchAgenda();
        noticed = false;
    };
    const unsubscribe = calendarStore.subscribe(() => {
        notices.heard++;
        noticed = true;
        if (gap === undefined) reloadIfNoticed();
    });
    return () => {
        clearTimeout(gap);
        unsubscribe();
    };
}

/** A hidden calendar goes at once. With one more shown, no range is known until the answer comes. */
function followVisibility(hidden: string[], hiddenBefore: string[]) {
    if (hidden === hiddenBefore) return;
    useAgenda.setState(({ events, range }) => ({
        events: events.filter(({ calendarId }) => !hidden.includes(calendarId)),
        range: hiddenBefore.every((id) => hidden.includes(id)) ? range : null,
    }));
    void refetchAgenda();
}

/** Loads now, and whenever the calendar may have changed. Returns the way to stop, which also forgets it. */
export function followCalendar(): () => void {
    const stops = [
        followChanges(),
        onResume(refetchAgenda),
        usePreferences.subscribe((now, before) =>
            followVisibility(now.hiddenCalendarIds, before.hiddenCalendarIds),
        ),
    ];
    void refetchAgenda();
    return () => {
        stops.forEach((stop) => stop());
        wanted = null;
        outdated = false;
        useAgenda.setState(useAgenda.getInitialState());
    };
}
