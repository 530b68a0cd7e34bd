import { calendarOf } from '../records';
import type { AndroidBridge } from '../system/bridge';
import type { CalendarBackend } from '../store/CalendarBackend';
import { phoneAccess } from '../system/library';
import { groupInSlices, listedOf } from '../system/slices';
import { Batch, detailValues } from './batch';
import { usableCalendars } from './calendars';
import { occurrenceOf, readInstances, readRows } from './eventRows';
import { findTarget } from './findTarget';
import { isColleagues, OWNER_COLUMNS } from './invitation';
import { withLinkInNotes } from './links';
import { oneOf, providerOver } from './provider';
import { remindersOf } from './reminders';

const ACCESS_CONTRIBUTOR = 500;
const CALENDAR_COLUMNS = [
    '_id',
    'calendar_displayName',
    'calendar_color',
    ...OWNER_COLUMNS,
    'visible',
    'sync_events',
    'isPrimary',
] as const;

/** Without these, calendar apps take the event for tentative, and for one whose guests are unknown. */
const NEW_EVENT = { eventStatus: '1', hasAttendeeData: '1' };

const hexOf = (argb: string | null) => argb && `#${(Number(argb) & 0xffffff).toString(16).padStart(6, '0')}`;

export function createAndroidBackend(bridge: AndroidBridge): CalendarBackend {
    const provider = providerOver(bridge);
    return {
        ...phoneAccess(bridge),
        keepsWeekStart: true,
        async calendars() {
            const rows = await provider.query('calendars', CALENDAR_COLUMNS, 'deleted = 0');
            return usableCalendars(
                rows.map((row) => ({
                    calendar: {
                        ...calendarOf({
                            id: String(row._id),
                            title: row.calendar_displayName,
                            color: hexOf(row.calendar_color)?.toUpperCase(),
                            writable: Number(row.calendar_access_level) >= ACCESS_CONTRIBUTOR,
                            source: row.account_name,
                        }),
                        ...(isColleagues(row) && { colleague: true }),
                    },
                    visible: row.visible === '1',
                    synced: row.sync_events === '1',
                    primary: row.isPrimary === '1',
                })),
            );
        },
        async list(calendarIds, range, zone) {
            const instances = await readInstances(provider, range, oneOf('calendar_id', calendarIds));
            const byRow = await groupInSlices(instances, ({ event_id }) => String(event_id));
            const readersFor = async (ids: string[]) => {
                const rows = await readRows(provider, oneOf('_id', ids));
                return (id: string) => {
                    const row = rows.get(id)?.();
                    if (!row) return null;
                    const { allDay } = row.timing.span;
                    return ({ begin, end }: (typeof instances)[number]) =>
                        occurrenceOf(row, { start: Number(begin), end: Number(end), allDay }, zone);
                };
            };
            return listedOf(byRow, readersFor, range, zone);
        },
        find: (event, zone) => findTarget(provider, event, zone),
        async create({ details, span, series }, zone) {
            const batch = new Batch();
            const timing = { span, zoneName: zone.name, rule: series?.rule ?? null, skipped: [] };
            batch.insert(
                { ...NEW_EVENT, ...detailValues(withLinkInNotes(details)) },
                timing,
                remindersOf(details.alarms),
            );
            await provider.apply(batch.operations);
        },
    };
}
