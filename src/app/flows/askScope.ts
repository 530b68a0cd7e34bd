import { titleOf } from '@/events/time/occurrence';
import { calendarStore } from '@/services/calendar/calendarStore';
import { ask, type Choice } from '@/state/question';
import type { EventRecord } from '@/types/Calendar';
import type { Refusals, Scope } from '@/types/CalendarStore';

type Action = keyof Refusals;
type Answer = Scope | 'elsewhere';

const SCOPE_LABELS = { this: 'This event', following: 'This and following' };

const ELSEWHERE: Choice<Answer> = { label: 'Open in calendar app', value: 'elsewhere' };

async function answerFor(action: Action, event: EventRecord): Promise<Answer | undefined> {
    const refusals = (await calendarStore.refusals(event))[action];
    const scopes: Scope[] = event.recurring ? ['this', 'following'] : ['this'];
    const refused = scopes.filter((scope) => refusals[scope] !== null);
    const destructive = action === 'delete';

    if (refused.length === scopes.length) {
        return ask({
            title: `This event cannot be ${destructive ? 'deleted' : 'edited'} here`,
            message: refusals.this ?? undefined,
            choices: [ELSEWHERE],
        });
    }
    const title = `${destructive ? 'Delete' : 'Edit'} “${titleOf(event)}”${destructive ? '?' : ''}`;
    if (!event.recurring) {
        return destructive
            ? ask({ title, choices: [{ label: 'Delete', value: 'this', destructive }] })
            : 'this';
    }
    const choices = scopes.map((scope) => ({
        label: SCOPE_LABELS[scope],
        value: scope,
        detail: refusals[scope] ?? undefined,
        disabled: refused.includes(scope),
        destructive,
    }));
    return ask({
        title,
        message: 'This event repeats.',
        choices: refused.length ? [...choices, ELSEWHERE] : choices,
    });
}

/** Asks what an edit or delete applies to, and offers the system calendar for what is refused. Null means stop. */
export async function askScope(action: Action, event: EventRecord): Promise<Scope | null> {
    const answer = await answerFor(action, event);
    if (answer !== 'elsewhere') return answer ?? null;
    await calendarStore.openInSystemCalendar(event);
    return null;
}
