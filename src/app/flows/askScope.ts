import { startOf, titleOf } from '@/events/time/occurrence';
import { dateWords } from '@/events/words/phrases';
import { calendarStore } from '@/services/calendar/calendarStore';
import { showFailure } from '@/state/notice';
import type { Choice } from '@/state/question';
import { useRegion } from '@/state/region';
import type { EventRecord } from '@/types/Calendar';
import type { Refusals, Scope } from '@/types/CalendarStore';
import { askAbout } from './askAbout';

type Action = 'edit' | 'delete';
type Answer = Scope | 'elsewhere';

const SCOPE_LABELS = { this: 'This event', following: 'This and following' };

const ELSEWHERE: Choice<Answer> = { label: 'Open in calendar app', value: 'elsewhere' };

function cutWords(event: EventRecord): string {
    const region = useRegion.getState();
    const date = region.zone.dateOf(startOf(event, region.zone));
    return `“Following” runs from ${dateWords(date, { ...region, now: Date.now() })} on.`;
}

async function answerFor(action: Action, event: EventRecord, all: Refusals): Promise<Answer | undefined> {
    const refusals = all[action];
    const hasScopes = event.recurring && !(action === 'edit' && all.onlyReminders);
    const scopes: Scope[] = hasScopes ? ['this', 'following'] : ['this'];
    const refused = scopes.filter((scope) => refusals[scope] !== null);
    const destructive = action === 'delete';

    if (refused.length === scopes.length) {
        return askAbout(event, {
            title: `This event cannot be ${destructive ? 'deleted' : 'edited'} here`,
            message: refusals.this ?? undefined,
            choices: [ELSEWHERE],
        });
    }
    if (!destructive && !hasScopes) return 'this';

    const choices = scopes.map((scope) => ({
        label: event.recurring ? SCOPE_LABELS[scope] : 'Delete',
        value: scope,
        detail: refusals[scope] ?? undefined,
        disabled: refused.includes(scope),
        destructive,
    }));
    const sentences = [
        event.recurring && 'This event repeats.',
        event.recurring && !refusals.following && cutWords(event),
        destructive && all.hasGuests && 'Its guests may be told.',
    ];
    return askAbout(event, {
        title: `${destructive ? 'Delete' : 'Edit'} “${titleOf(event)}”${destructive ? '?' : ''}`,
        message: sentences.filter(Boolean).join(' ') || undefined,
        choices: refused.length ? [...choices, ELSEWHERE] : choices,
    });
}

/** Asks what an edit or delete applies to, and offers the system calendar for what is refused. Null means stop. */
export async function askScope(
    action: Action,
    event: EventRecord,
    refusals: Refusals,
): Promise<Scope | null> {
    const answer = await answerFor(action, event, refusals);
    if (answer !== 'elsewhere') return answer ?? null;
    // Not awaited: it may settle only when the user comes back, or never.
    calendarStore.openInSystemCalendar(event).catch(showFailure);
    return null;
}
