import type { Frequency, PlainDate, RecurrenceRule } from '@/types/Calendar';
import { weekdaysAfterMove } from '../repeat/weekdays';
import { addDays, weekdayOf } from '../time/plainDate';
import { wholeNumberOf } from './wholeNumber';

/** Numbers are held as typed, so that a wrong one can be shown and mended. */
export interface DraftRepeat {
    frequency: Frequency | null;
    interval: string;
    /** Null until the user touches them. Until then they follow the start. */
    weekdays: number[] | null;
    ends: 'never' | 'onDate' | 'afterCount';
    /** Null until there is one. A month after the start is offered. */
    endDate: PlainDate | null;
    count: string;
}

/** The rule and first day that the editor opened with, and the first day now. */
export interface RepeatAnchor {
    rule: RecurrenceRule | null;
    openedOn: PlainDate;
    startsOn: PlainDate;
    weekStart?: number;
}

export const draftRepeatOf = (rule: RecurrenceRule | null): DraftRepeat => ({
    frequency: rule?.frequency ?? null,
    interval: String(rule?.interval ?? 1),
    weekdays: null,
    ends: rule?.endDate ? 'onDate' : rule?.occurrence ? 'afterCount' : 'never',
    endDate: rule?.endDate ?? null,
    count: String(rule?.occurrence ?? 10),
});

export function weekdaysOf(repeat: DraftRepeat, { rule, openedOn, startsOn }: RepeatAnchor): number[] {
    const stored = rule?.daysOfWeek?.length ? rule.daysOfWeek : [weekdayOf(openedOn)];
    const days = repeat.weekdays ?? weekdaysAfterMove(stored, weekdayOf(openedOn), weekdayOf(startsOn));
    return [...days].sort((a, b) => a - b);
}

export const repeatEndOf = (repeat: DraftRepeat, anchor: RepeatAnchor): PlainDate =>
    repeat.endDate ?? addDays(anchor.startsOn, 30);

export function ruleOfDraft(repeat: DraftRepeat, anchor: RepeatAnchor): RecurrenceRule | null {
    const { frequency, ends } = repeat;
    return (
        frequency && {
            frequency,
            interval: wholeNumberOf(repeat.interval),
            daysOfWeek: frequency === 'weekly' ? weekdaysOf(repeat, anchor) : null,
            weekStart: frequency === 'weekly' ? anchor.weekStart : undefined,
            endDate: ends === 'onDate' ? repeatEndOf(repeat, anchor) : null,
            occurrence: ends === 'afterCount' ? wholeNumberOf(repeat.count) : null,
        }
    );
}
