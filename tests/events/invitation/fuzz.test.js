import fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { LinkifyIt } from 'linkify-it';
import { invitationOf, linksOf, notesOf, runsOf, textOf } from '../../support/invitations';
import { layouts } from './layouts';

const seeded = (numRuns) => ({ seed: 13, numRuns });
const joined = (part, maxLength, gap = '') =>
    fc.array(part, { minLength: 1, maxLength, size: 'max' }).map((parts) => parts.join(gap));

const SCRAPS = [
    ...'< > " & # , ; : / \\ @ % ( ) . * _ + 5 __; \u202e \u202c \ud83d 会议 שלום'.split(' '),
    ...'\n|\r\n| |<b>|</b>|<br>|<a href="|">|</a>|<style>|<!--|&amp;|&#0;|PIN: |Passcode: |Room 4|1 Main St'.split(
        '|',
    ),
    ...'https:// http:// tel: mailto: javascript: intent:// file:// zoommtg:// msteams:/ example.com'.split(
        ' ',
    ),
    ...'zoom.us/j/1 zoom.us/join?confno=1 urldefense.com/v3/__ www.google.com/url?q= +12025550143 ,,1#'.split(
        ' ',
    ),
];
const scraps = joined(fc.oneof(fc.constantFrom(...SCRAPS), fc.string({ unit: 'binary', maxLength: 3 })), 20);
const realNotes = Object.values(layouts).map(({ notes }) => notes);
const damaged = fc
    .tuple(fc.constantFrom(...realNotes), fc.nat(), fc.nat(40), scraps)
    .map(
        ([notes, at, lost, text]) =>
            notes.slice(0, at % notes.length) + text + notes.slice((at % notes.length) + lost),
    );

afterEach(() => jest.restoreAllMocks());

test('no fields throw, and every target is a web, mail or phone link', () => {
    const schemes = new Set();
    const fields = fc.record({ url: scraps, location: scraps, notes: fc.oneof(scraps, damaged) });
    fc.assert(
        fc.property(fields, fc.constantFrom('US', 'DE', '001', '', null), (event, region) => {
            const { meeting, places, notes } = invitationOf(event, region);
            if (meeting) expect(meeting.href).toMatch(/^https?:\/\//);
            const targets = [
                meeting?.dialIn,
                ...places,
                ...runsOf(notes),
                ...runsOf(notesOf(event.notes, true)),
            ];
            for (const target of targets) if (target?.href) schemes.add(target.href.split(':')[0]);
        }),
        seeded(600),
    );
    expect([...schemes].sort()).toEqual(['http', 'https', 'mailto', 'tel']);
});

test('a label that names one host never opens another', () => {
    const inside = fc.constantFrom('', '\u200b', '\u2060', '&shy;', '<b>', '</b>', '<i></i>', '<!-- -->');
    const label = fc
        .tuple(
            fc.constantFrom(
                '',
                'Sign in at ',
                'other.example ',
                'plan.pdf ',
                '(',
                '请访问',
                'word '.repeat(70),
            ),
            fc.constantFrom('', 'https://', 'www.', 'desk@', 'other.example.', 'https://other.example@'),
            inside,
            fc.constantFrom('.', '&#46;', '\u2024', '\uff0e', '\u3002'),
            inside,
            fc.constantFrom('', '/in', '/plan.pdf', '?other.example', '.', ' today', '。'),
        )
        .map(([words, start, a, dot, b, end]) => `${words}${start}bank${a}${dot}${b}example${end}`);
    const href = fc.constantFrom(
        'https://other.example/in',
        'https://other.example/bank.example',
        'https://bank.example.other.example/',
        'https://www.google.com/url?q=https://other.example/',
        'mailto:desk@other.example',
        'tel:+12025550143',
    );
    fc.assert(
        fc.property(label, href, (text, target) => {
            const links = linksOf(notesOf(`<a href="${target}">${text}</a>`, true));
            expect(links).toHaveLength(1);
            expect(links[0][1]).toContain(links[0][0]);
        }),
        seeded(1000),
    );
});

test('wherever a line is put in an invitation, it is on the card or behind its fold', () => {
    const line = fc.constantFrom('Bring the contract.', 'Budget', 'Join us in room 4', '预算', 'Code: 4711');
    const plain = realNotes.filter((notes) => !notes.includes('</'));
    fc.assert(
        fc.property(fc.constantFrom(...plain), fc.nat(), line, (invitation, at, words) => {
            const notes = invitation
                .split('\n')
                .toSpliced(at % invitation.split('\n').length, 0, words)
                .join('\n');
            const lead = notesOf(notes, false);
            expect(textOf(lead).includes(words) || lead.folded || lead.cut).toBe(true);
            expect(textOf(notesOf(notes, true))).toContain(words);
        }),
        seeded(300),
    );
});

test('unfolded, plain lines in any order are all there', () => {
    const lines = realNotes
        .filter((notes) => !notes.includes('</'))
        .flatMap((notes) => notes.split(/\r?\n/))
        .filter((line) => /[a-z\d]/i.test(line) && !line.includes('<'));
    fc.assert(
        fc.property(joined(fc.constantFrom(...lines), 12, '\n'), (notes) => {
            const lead = notesOf(notes, false);
            expect(textOf(notesOf(notes, true))).toBe(notes.trim());
            if (!lead.folded && !lead.cut) expect(textOf(lead)).toBe(notes.trim());
        }),
        seeded(200),
    );
});

describe('the work of a tap', () => {
    /** The characters that are handed to patterns and to the two libraries that walk text. */
    function workOn(notes) {
        const spies = [
            jest.spyOn(Parser.prototype, 'write'),
            jest.spyOn(LinkifyIt.prototype, 'match'),
            jest.spyOn(RegExp.prototype, 'exec'),
        ];
        invitationOf({ notes });
        const calls = spies.map(({ mock }) => [mock.calls, mock.contexts]);
        jest.restoreAllMocks();
        let work = 0;
        // A pattern that goes on from where it stopped reads its text only once.
        for (const [texts, owners] of calls)
            texts.forEach(([text], index) => {
                const goesOn =
                    owners[index].sticky || (owners[index].global && texts[index - 1]?.[0] === text);
                work += goesOn ? 1 : String(text).length;
            });
        return work;
    }
    const filled = (unit, size) => unit.repeat(Math.ceil(size / unit.length));

    test('does not grow with the notes', () =>
        fc.assert(
            fc.property(scraps.filter(Boolean), (unit) => {
                const work = workOn(filled(unit, 250_000));
                expect(workOn(filled(unit, 1_000_000))).toBeLessThanOrEqual(work);
                expect(work).toBeLessThan(400_000);
            }),
            seeded(40),
        ));

    test.each([
        ['plain text', 'Bring the layouts, and read the plan.\n', 12_000],
        ['Chinese without spaces', '请提前阅读方案并准备问题。', 12_000],
        ['HTML', '<p style="margin:0">Bring the <b>printed</b> layouts.</p>\n', 80_000],
    ])('is small on a megabyte of %s', (_, unit, most) => {
        const work = workOn(filled(unit, 1_000_000));
        expect(work).toBeGreaterThan(0);
        expect(work).toBeLessThan(most);
    });
});

test.each([
    ['lines', 'Read the plan.\n'.repeat(2000), '\n'],
    ['links', 'See https://example.com/a\n'.repeat(300), '\n'],
    ['links on one line', 'https://example.com/a '.repeat(100), '\n'],
    ['paragraphs', '<p><span>Read the plan.</span></p>'.repeat(2000), '<br>'],
    ['empty tags', '<b></b>'.repeat(2000), '<br>'],
])('a call after many %s is found with its passcode', (_, start, gap) => {
    for (const link of ['https://zoom.us/j/5550001111', 'zoom.us/j/5550001111'])
        expect(invitationOf({ notes: `${start}${gap}${link}${gap}Passcode: 246810` }).meeting).toMatchObject({
            href: 'https://zoom.us/j/5550001111',
            passcode: '246810',
        });
});

test('a call keeps its codes wherever the reading of a long thread stops', () => {
    const { notes, meeting, dialIn } = layouts['older Teams in plain text'];
    const html = notes.replaceAll('\r\n', '<br>');
    for (let step = 0; step < 40; step++)
        for (const start of [`${'word '.repeat(2200 + step * 6)}\n`, '<i></i>'.repeat(270 + step)]) {
            const found = invitationOf({ notes: start + (start.includes('<') ? html : notes) }, 'GB').meeting;
            expect([found.href, found.id, found.passcode, found.dialIn.href]).toEqual([
                ...meeting.slice(1),
                dialIn.GB,
            ]);
        }
});
