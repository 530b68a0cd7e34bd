import type { EventRecord } from '@/types/Calendar';
import type { Invitation, Notes, Place } from '@/types/Invitation';
import { readNotes } from '../notes/notes';
import { meetingOf } from './meeting';
import { findPhoneNumbers } from './phoneNumbers';
import { placesOf } from './places';

type Fields = Pick<EventRecord, 'url' | 'location' | 'notes'>;

export function readInvitation(event: Fields, _region: string | null): Invitation {
    const source = event.notes ?? '';
    const call = meetingOf(event);
    const [phone] = findPhoneNumbers(source.slice(0, 2000));
    const places = placesOf(event, call).map(({ name, detail: rest, href }): Place => {
        const detail = rest.replace(/^, /, '');
        if (href) return { kind: href.startsWith('tel:') ? 'phone' : 'link', name, detail, href };
        if (!rest && /room/i.test(name)) return { kind: 'room', name, detail };
        return { kind: 'address', name, detail, address: name + rest };
    });
    return {
        meeting: call && {
            service: call.service,
            href: call.href,
            id: /Meeting ID: (\d[\d ]+)/.exec(source)?.[1] ?? null,
            passcode: /Passcode: (\w+)/.exec(source)?.[1] ?? null,
            dialIn: phone ? { number: phone.href.slice(4).split(',')[0], href: phone.href } : null,
        },
        places,
        notes: { ...readNotes(source, false), folded: false },
    };
}

/** Everything in the notes, in the order in which it is stored. */
export const readWholeNotes = (event: Fields, _region: string | null): Notes => ({
    ...readNotes(event.notes ?? '', true),
    folded: false,
});

/** Builds the patterns that would otherwise stall the first tap. */
export function rehearseInvitation(region: string | null): void {
    const links = 'https://zoom.us/j/1 www.example.com/a a@example.com mailto:a@example.com +12025550143';
    for (const notes of [links, `<p>${links} …</p>`])
        readInvitation({ url: null, location: links, notes }, region);
}
