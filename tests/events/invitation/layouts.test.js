import { invitationOf, notesOf, textOf } from '../../support/invitations';
import { layouts } from './layouts';

describe.each(Object.entries(layouts))('%s', (_, { location = null, notes, meeting, dialIn = {}, lead }) => {
    const read = (region) => invitationOf({ location, notes }, region);

    test('gives the way in', () => {
        const found = read().meeting;
        expect(found && [found.service, found.href, found.id, found.passcode]).toEqual(meeting);
        const dialled = Object.keys(dialIn).map((region) => [
            region,
            read(region).meeting.dialIn?.href ?? null,
        ]);
        expect(Object.fromEntries(dialled)).toEqual(dialIn);
        expect(read().places).toEqual([]);
    });

    test('leads with what a person wrote, and keeps the rest behind the fold', () => {
        const whole = notesOf(notes, true);
        expect(textOf(read().notes)).toBe(lead);
        expect(read().notes).toMatchObject({ cut: false, folded: textOf(whole) !== lead });
        expect(textOf(whole)).toContain(lead);
        expect(whole.cut).toBe(false);
    });
});
