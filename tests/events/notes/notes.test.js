import fc from 'fast-check';
import { Parser } from 'htmlparser2';
import { LinkifyIt } from 'linkify-it';
import { cardLimits } from '@/Limits';
import { invitationOf, linksOf, notesOf, runsOf, textOf } from '../../support/invitations';

const shown = (source) => textOf(notesOf(source, true)).replaceAll('\u00a0', ' ');
const links = (source, whole = true) => linksOf(notesOf(source, whole));

describe('HTML', () => {
    test('becomes clean lines and keeps its bold', () => {
        expect(runsOf(notesOf('<b>Soup</b><br>Bread &amp; jam', false))).toEqual([
            { text: 'Soup', bold: true, href: null },
            { text: '\nBread & jam', bold: false, href: null },
        ]);
    });

    test.each([
        [
            '<ul><li>One<ul><li>Inner</li></ul></li><li><p>Two</p></li></ul>End',
            '•  One\n\u2003•  Inner\n•  Two\nEnd',
        ],
        ['<ol start="3"><li>Three<li>Four</ol>', '3. Three\n4. Four'],
        ['<p>One\n   line</p><p>&nbsp;</p><p>Two</p>', 'One line\n\nTwo'],
        ['<b>Plan</b><br>\nOne\nTwo\n\nThree', 'Plan\nOne\nTwo\n\nThree'],
        ['<table><tr><td>ID</td><td>42</td></tr><tr><td>Code</td></tr></table>', 'ID 42\nCode'],
        [
            '<html><head><title>T</title><style>p{}</style></head><body><!-- x -->Hi<script>go()</script>',
            'Hi',
        ],
        ['<div style="display:none">Hidden</div><img src="https://example.com/a.png">Seen', 'Seen'],
        [
            '<b>Ask</b> Desk <desk@example.com> <https://example.com>',
            'Ask Desk <desk@example.com> <https://example.com>',
        ],
    ])('%s', (source, text) => expect(shown(source)).toBe(text));

    test('keeps a link with its words, and only the words of one that may not open', () => {
        const source =
            '<a href="HTTPS://example.com/?a=1&amp;b=2">The plan</a> <a href="javascript:go()">Go</a> ' +
            '<a href="intent://x">App</a> <a href="tel:*#06#">Code</a>';
        expect(shown(source)).toBe('The plan Go App Code');
        expect(links(source)).toEqual([['The plan', 'https://example.com/?a=1&b=2']]);
    });

    test('with nothing to read gives no notes', () => {
        expect(notesOf('<html><body><p>&nbsp;</p></body></html>', false)).toEqual({
            passages: [],
            cut: false,
            folded: false,
        });
    });
});

test.each([
    'if a<b and c>d then R&D wins',
    'Use the <b> tag, and write &amp; for &',
    'Desk <desk@example.com>\n  indented <3',
])('plain text stays as typed: %s', (source) => expect(shown(source)).toBe(source));

test('an address in brackets after its label is one link', () => {
    expect(runsOf(notesOf('Agenda<https://example.com/agenda>', true))).toEqual([
        { text: 'Agenda', bold: false, href: 'https://example.com/agenda' },
    ]);
});

test('the rules that invitations draw are left out', () => {
    expect(shown(`${'_'.repeat(80)}\r\nMeeting\r\n\r\n-::~:~::~:~:~:~:~:~:~:~:~::-\r\nHelp`)).toBe(
        'Meeting\n\nHelp',
    );
});

test.each([
    ['See https://example.com/a_(b).', 'https://example.com/a_(b)', 'https://example.com/a_(b)'],
    ['at www.example.de!', 'www.example.de', 'https://www.example.de'],
    ['<desk@example.com>', 'desk@example.com', 'mailto:desk@example.com'],
    ['+12025550143,,123456#', '+12025550143,,123456#', 'tel:+12025550143,,123456%23'],
    ['+12025550143,,81#,,,,*65# US', '+12025550143,,81#,,,,*65#', 'tel:+12025550143,,81%23,,,,*65%23'],
    ['(US) +1 202-555-0143 PIN: 123 456#', '+1 202-555-0143 PIN: 123 456#', 'tel:+12025550143,,123456%23'],
    ['+44 (0)20 7946 0958 10:30', '+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['Call (202) 555-0143, then wait', '(202) 555-0143', 'tel:2025550143'],
    ['Desk: 020 7946 0958 ext. 12', '020 7946 0958 ext. 12', 'tel:02079460958,,12'],
    ['https://example.com/?call=+12025550143', ...Array(2).fill('https://example.com/?call=+12025550143')],
])('%s holds one link', (source, text, href) => expect(links(source)).toEqual([[text, href]]));

test.each([
    'Meeting ID: 812 3456 7890 on 2027-05-11 10:30, GMT+01:00, 01.02.2027 10',
    'Read notes.md and run.py',
    'ftp://example.com/a file:///etc/hosts javascript:go() zoommtg://join',
])('%s holds no link', (source) => expect(links(source)).toEqual([]));

test('each passage is read in its own direction', () => {
    const { passages } = notesOf('10:30\nשלום עולם\n123\nHello\nمرحبا', false);
    expect(passages.map(({ rightToLeft, runs }) => [rightToLeft, runs[0].text])).toEqual([
        [true, '10:30\nשלום עולם\n123'],
        [false, 'Hello'],
        [true, 'مرحبا'],
    ]);
});

describe('long notes', () => {
    test('fold at a word, and open whole', () => {
        const source = 'Bring the printed layouts. '.repeat(40).trim();
        const folded = notesOf(source, false);
        expect(folded.cut).toBe(true);
        expect(source.slice(0, 200).startsWith(`${textOf(folded)} `)).toBe(true);
        expect(notesOf(source, true).cut).toBe(false);
        expect(shown(source)).toBe(source);
    });

    test('keep the whole address of a link that the fold cuts', () => {
        const address = `https://example.com/${'a'.repeat(900)}`;
        const [[text, href]] = links(`${'word '.repeat(20)}${address} more`, false);
        expect(text.length).toBeLessThan(100);
        expect(href).toBe(address);
    });

    test('are cut past the limit, never inside a character', () => {
        const notes = notesOf(`a${'😀'.repeat(50_000)}`, true);
        expect(notes.cut).toBe(true);
        expect(textOf(notes)).toBe(`a${'😀'.repeat(cardLimits.notes.expanded.characters / 2 - 1)}`);
    });
});

describe('any notes', () => {
    const pieces = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 6 }),
        fc.constantFrom(
            ...[
                '<',
                '>',
                '"',
                '&',
                '&#0;',
                '&#x6a;',
                '\n',
                '\t',
                ' ',
                '\ud83d',
                '%',
                '(',
                '.',
                '@',
                '/',
                ',,1#',
            ],
            ...[
                '<b>',
                '</b>',
                '<br>',
                '<li>',
                '<ol>',
                '</p>',
                '<svg>',
                '<!--',
                '<a href="',
                '">x</a>',
                '<table>',
            ],
            ...[
                'javascript:',
                'JAVA\nSCRIPT:',
                'data:',
                'file://',
                'ftp://',
                'sms:',
                'geo:',
                '//',
                'intent://',
            ],
            ...[
                'https://',
                'http://',
                'mailto:',
                'tel:',
                'www.',
                'example.com',
                'zoom.us/j/1',
                '+12025550143',
                'שלום',
            ],
        ),
    );
    const anyNotes = fc
        .array(pieces, { minLength: 1, maxLength: 30, size: 'max' })
        .map((list) => list.join(''));

    test('never throw, and yield only web, mail and phone links', () => {
        const schemes = new Set();
        fc.assert(
            fc.property(anyNotes, fc.boolean(), (notes, expanded) => {
                const { meeting } = invitationOf({ notes });
                for (const { href } of [...runsOf(notesOf(notes, expanded)), meeting ?? {}])
                    if (href) schemes.add(href.split(':')[0]);
            }),
            { seed: 4, numRuns: 3000 },
        );
        expect([...schemes].sort()).toEqual(['http', 'https', 'mailto', 'tel']);
    });

    test('are parsed and searched at most once, and no further than is shown', () => {
        const parsed = jest.spyOn(Parser.prototype, 'write');
        const searched = jest.spyOn(LinkifyIt.prototype, 'match');
        const handed = (spy) => spy.mock.calls.reduce((sum, [text]) => sum + text.length, 0);
        fc.assert(
            fc.property(
                anyNotes,
                fc.constantFrom(500, 20_000, 400_000),
                fc.boolean(),
                (unit, size, expanded) => {
                    const source = unit.padEnd(1).repeat(Math.ceil(size / unit.padEnd(1).length));
                    const budget = cardLimits.notes[expanded ? 'expanded' : 'unfolded'];
                    const { markup } = cardLimits.notes[expanded ? 'expanded' : 'search'];
                    parsed.mockClear();
                    searched.mockClear();
                    const notes = notesOf(source, expanded);
                    const reach = 2 * cardLimits.linkLength;
                    // Escaping a bracket or marking a list item lengthens the text, at most twofold.
                    expect(handed(parsed)).toBeLessThanOrEqual(2 * Math.min(source.length, markup + reach));
                    expect(handed(searched)).toBeLessThanOrEqual(
                        Math.min(2 * source.length, budget.characters + reach),
                    );
                    expect(textOf(notes).length).toBeLessThanOrEqual(budget.characters);
                    expect(runsOf(notes).length).toBeLessThanOrEqual(cardLimits.styledRuns + budget.lines);
                },
            ),
            { seed: 4, numRuns: 150 },
        );
        jest.restoreAllMocks();
    });
});
