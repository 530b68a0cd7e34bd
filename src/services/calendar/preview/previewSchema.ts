import { IANAZone } from 'luxon';
import * as v from 'valibot';
import { FREQUENCIES } from '@/events/repeat/rule';
import type { Zone } from '@/events/time/zone';
import type { MemoryOptions } from '../memory/createMemoryStore';
import { calendarOf } from '../records';

const date = v.pipe(
    v.string(),
    v.check(
        (text) => /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text)),
        'Expected an ISO date',
    ),
);
const whole = (min: number, max = Infinity) =>
    v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const optionalText = v.nullish(v.string(), null);

export const alarmsSchema = v.array(
    v.object({
        relativeOffsetMinutes: v.number(),
        absoluteDate: v.optional(date),
        trigger: v.optional(v.picklist(['systemDefault', 'location'])),
    }),
);
export const statusSchema = v.picklist(['confirmed', 'tentative', 'cancelled']);

export const replySchema = v.picklist(['yes', 'no', 'maybe', 'none']);
export const personSchema = v.object({
    name: optionalText,
    email: optionalText,
    isMe: v.nullish(v.boolean(), false),
});
export const guestsSchema = v.array(
    v.object({ ...personSchema.entries, reply: v.nullish(replySchema, 'none') }),
);

const calendarSchema = v.pipe(
    v.object({
        id: v.string(),
        title: optionalText,
        color: optionalText,
        writable: v.boolean(),
        source: optionalText,
    }),
    v.transform((calendar) => calendarOf(calendar)),
);

const ruleSchema = (zone: Zone) =>
    v.object({
        frequency: v.picklist(FREQUENCIES),
        interval: v.nullish(whole(1), 1),
        daysOfWeek: v.nullish(v.array(whole(0, 6)), null),
        endDate: v.nullish(
            v.pipe(
                date,
                v.transform((text) => (text.includes('T') ? zone.dateOf(Date.parse(text)) : text)),
            ),
            null,
        ),
        occurrence: v.nullish(whole(1), null),
        foreign: v.optional(v.string()),
    });

const eventSchema = (zone: Zone) =>
    v.pipe(
        v.object({
            id: v.string(),
            calendarId: v.string(),
            title: optionalText,
            // As on a phone, an event whose dates cannot be read is left out and reported.
            startDate: v.string(),
            endDate: v.string(),
            allDay: v.nullish(v.boolean(), false),
            location: optionalText,
            notes: optionalText,
            recurrence: v.nullish(ruleSchema(zone), null),
            alarms: v.nullish(alarmsSchema, []),
            url: optionalText,
            status: v.nullish(statusSchema, 'confirmed'),
            timeZone: v.optional(
                v.pipe(v.string(), v.check(IANAZone.isValidZone, 'Expected an IANA time zone')),
            ),
            organizer: v.optional(personSchema),
            guests: v.optional(guestsSchema),
        }),
        v.check(
            ({ allDay, startDate, endDate }) => !allDay || !`${startDate}${endDate}`.includes('T'),
            'An all-day event takes dates as YYYY-MM-DD',
        ),
    );

/** Throws with the path of each value that is wrong. */
export function parsePreviewCalendar(given: unknown, zone: Zone): MemoryOptions {
    const result = v.safeParse(
        v.object({
            permission: v.optional(v.picklist(['granted', 'denied', 'undetermined'])),
            answer: v.optional(v.picklist(['granted', 'denied'])),
            calendars: v.optional(v.array(calendarSchema)),
            events: v.optional(v.array(eventSchema(zone))),
        }),
        given,
        { abortEarly: true },
    );
    if (!result.success) throw new Error(`previewCalendar is not valid:\n${v.summarize(result.issues)}`);
    return result.output;
}
