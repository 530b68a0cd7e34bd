import { invitationOf, linksOf, notesOf, textOf } from '../../support/invitations';

const ZOOM = 'https://zoom.us/j/5550001111';
const TEAMS = 'https://teams.microsoft.com/l/meetup-join/19%3ameeting_x%40thread.v2/0';
const BLOCK = `Join Zoom Meeting\n${ZOOM}\n\nMeeting ID: 555 000 1111\nPasscode: 246810`;
const lead = (source) => textOf(notesOf(source, false));

test("Outlook's plain text gives the id and passcode, and its link by its label", () => {
    const notes = `${'_'.repeat(32)}\r\nEnter here<${TEAMS}>\r\nMeeting ID: 255 500 011 122\r\nPasscode: aB3dEf`;
    expect(invitationOf({ notes })).toMatchObject({
        meeting: { href: TEAMS, id: '255 500 011 122', passcode: 'aB3dEf' },
        notes: { passages: [], folded: true },
    });
    expect(linksOf(notesOf(notes, true))).toEqual([['Enter here', TEAMS]]);
});

describe.each([
    'Agenda',
    'Budget review\nHiring',
    'Agenda:\n1. Budget\n2. Hiring',
    'Please join on time, we have a lot to cover.',
    'The new teams start on Monday',
    'Who should we invite to the Google pitch?',
    'Join us for cake afterwards',
    'Slides: https://example.com/slides',
    'Front desk: +44 113 496 0000',
    'Door code: 4711',
    'Order number: 555000111222',
    '议程：预算和招聘',
])("a person's %j", (words) =>
    test.each([
        ['before', `${words}\n\n${BLOCK}`],
        ['after', `${BLOCK}\n\n${words}`],
    ])('shows %s a block', (_, notes) => {
        expect(lead(notes)).toBe(words);
        expect(invitationOf({ notes }).meeting).toMatchObject({ id: '555 000 1111', passcode: '246810' });
    }),
);

test("a person's words show between two blocks", () => {
    const notice = 'TripIt - organize your travel at https://www.tripit.com';
    expect(lead(`${BLOCK}\n\nBring the contract\n\n${notice}`)).toBe('Bring the contract');
});

test('codes with no call are not folded', () => {
    const notes = 'Meeting ID: 555 000 1111\nPasscode: 246810';
    expect(lead(notes)).toBe(notes);
});

test("a person's passcode for something else is not the meeting's", () => {
    for (const words of ['Wi-Fi password: guest2027', 'Password: ask the front desk'])
        expect(invitationOf({ notes: `${ZOOM}\n\n${words}` }).meeting.passcode).toBeNull();
});

test.each([
    ['Caf&#233; &amp; cake&hellip;', 'Café & cake…'],
    ['It&#x2019;s &quot;on&quot; &#127881;', 'It’s "on" 🎉'],
    ['One &lt; two\nR&amp;D', 'One < two\nR&D'],
    ['R&D; Q&A; &nothing;', 'R&D; Q&A; &nothing;'],
    [`<style>${'p{margin:0}'.repeat(2000)}</style>One line`, 'One line'],
    [
        `<html><head><STYLE type="text/css">${'p{margin:0}\n'.repeat(9000)}</STYLE></head><p>One line`,
        'One line',
    ],
    [`<!--[if mso]>${'<xml>a</xml>'.repeat(2000)}<![endif]--><p>One line</p>`, 'One line'],
    [`<script>${'go();'.repeat(5000)}</script><p>One line</p>`, 'One line'],
    [`<img src="data:image/png;base64,${'A'.repeat(60_000)}"><p>One line</p>`, 'One line'],
])('text %# is read through its entities and styles', (source, text) => {
    expect(lead(source)).toBe(text);
    expect(textOf(notesOf(source, true))).toBe(text);
});
