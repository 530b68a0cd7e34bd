import { DAY } from '@/Limits';
import type { PlainDate, RecurrenceRule } from '@/types/Calendar';
import { wallOfDate } from '../time/plainDate';
import { UserError } from '../UserError';
import { dayOf, daysAhead, MONDAY, ruleTextOf, shiftedRule, weekdayOfSpan } from './rule';
import type { Series } from './series';
import { daysLater, type Clock, type Span } from './span';
import { daysUntilWeekday } from './weekdays';

export function refuseEndBeforeStart(endDate: PlainDate | null, firstDay: number): void {
    if (endDate && wallOfDate(endDate) < firstDay * DAY) {
        throw new UserError('The repeat would end before its first event. Choose a later end date.');
    }
}

/** Both phones would add a start that is on none of the chosen weekdays as an extra occurrence. */
function aligned(span: Span, { frequency, daysOfWeek }: RecurrenceRule, zone: Clock): Span {
    if (frequency !== 'weekly' || !daysOfWeek?.length) return span;
    return daysLater(span, daysUntilWeekday(weekdayOfSpan(span, zone), daysOfWeek), zone);
}

/** The series for a rule that the user chose in their own zone. The event may be kept in another. */
export function beginSeries(span: Span, rule: RecurrenceRule, userZone: Clock, zone = userZone): Series {
    if (rule.foreign !== undefined) throw new UserError('This custom repeat cannot be saved here.');
    const first = aligned(span, rule, userZone);
    refuseEndBeforeStart(rule.endDate, dayOf(first, userZone));
    const ruleThere = shiftedRule(
        { ...rule, weekStart: rule.weekStart ?? MONDAY },
        -daysAhead(first, zone, userZone),
    );
    return { first, rule: ruleTextOf(ruleThere, first, zone), zone };
}
