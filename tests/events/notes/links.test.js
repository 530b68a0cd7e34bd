import { invitationOf, linksOf, notesOf, textOf } from '../../support/invitations';

const links = (source) => linksOf(notesOf(source, true));
const OTHER = 'https://other.example/in';

describe('a label', () => {
    test.each([
        'https://bank.example/in',
        'bank.example',
        'Sign in at www.bank.example today',
        'https://other.example.bank.example/in',
        'https://other.example/out',
        'https://<b>bank</b>.example/in',
        'bank\u200b.example',
        'bank\u2024example',
        'bank&#46;example',
        'банк.рф',
        'desk@bank.example',
        '+1 202 555 0143',
        '192.0.2.1',
        '192.0.200.10',
        'https://other.example@bank.example',
        `${'Welcome '.repeat(50)}https://bank.example/in`,
    ])('that reads %s is no link, and the real target follows it', (label) => {
        expect(links(`<a href="${OTHER}">${label}</a>`)).toEqual([['other.example/in', OTHER]]);
    });

    test.each([
        [`https://bank.example/in<${OTHER}>`, 'other.example/in', OTHER],
        [`<a href="${OTHER}">bank.</a><a href="${OTHER}?2">example</a>`, 'other.example/in', OTHER],
        ['<a href="tel:+19005550199">+1 202 555 0143</a>', '+19005550199', 'tel:+19005550199'],
        ['<a href="tel:+19005550199">555-0199</a>', '+19005550199', 'tel:+19005550199'],
        ['<a href="mailto:a@other.example">a@bank.example</a>', 'a@other.example', 'mailto:a@other.example'],
        [
            '<a href="https://bank.example.other.example">bank.example</a>',
            'bank.example.other.example',
            'https://bank.example.other.example',
        ],
    ])('in %s gives way to the target', (source, text, href) =>
        expect(links(source)).toEqual([[text, href]]),
    );

    test.each([
        `bank<a href="${OTHER}">.example</a>`,
        `<a href="${OTHER}">https:</a>//bank.example/in`,
        `<a href="${OTHER}">bank</a>.example`,
    ])('that is part of an address in %s gives way too', (source) =>
        expect(links(source).filter(([, href]) => href === OTHER)).toEqual([['other.example/in', OTHER]]),
    );

    test.each([
        ['The plan', OTHER],
        ['plan.pdf', OTHER],
        ['Minutes of 2027-05-11', OTHER],
        ['other.example', OTHER],
        ['https://www.other.example/in/', OTHER],
        ['020 7946 0958', 'tel:+442079460958'],
        ['202.555.0143', 'tel:+12025550143'],
        ['desk@example.com', 'mailto:desk@example.com?subject=Hi'],
    ])('that reads %s stays the link', (label, href) =>
        expect(links(`<a href="${href}">${label}</a>`)).toEqual([[label, href]]),
    );

    test("is held against the address inside a mail filter's redirect", () => {
        const wrapped = `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(OTHER)}`;
        expect(links(`${OTHER}<${wrapped}>`)).toEqual([[OTHER, OTHER]]);
        expect(links(`bank.example<${wrapped}>`)).toEqual([['other.example/in', OTHER]]);
    });

    test('in plain text is the phrase before its address', () => {
        const source = `Read this first. The plan<${OTHER}> | Costs <${OTHER}/2>`;
        expect(textOf(notesOf(source, true))).toBe('Read this first. The plan | Costs');
        expect(links(source)).toEqual([
            ['The plan', OTHER],
            ['Costs', `${OTHER}/2`],
        ]);
    });
});

test.each([
    ['+1 202-555-0143 PIN: 123 456 789\u202c#', ',,123456789%23'],
    ['\u202a+1 202-555-0143\u202c PIN: \u202a123 456 789\u202c#', ',,123456789%23'],
    ['+1 202-555-0143 PIN: 123 456 789', ',,123456789'],
    ['+1 202-555-0143 PIN: 123\u00a0456\u00a0789#', ',,123456789%23'],
    ['+1 202-555-0143 PIN: 123-456-789#', ',,123456789%23'],
    ['+1 202-555-0143, access code: 1234 56 7890', ',,1234567890'],
    ['+1 202-555-0143 (PIN: 123456789)', ',,123456789'],
    ['+1 202-555-0143 Code : 123 456 789#', ',,123456789%23'],
    ['+1 202-555-0143 PIN 1234 10 minutes before', ',,1234'],
    ['+1 202-555-0143,,,123456789#', ',,,123456789%23'],
])('%s dials its whole code', (source, code) => {
    expect(links(source).map(([, href]) => href)).toEqual([`tel:+12025550143${code}`]);
    const { meeting } = invitationOf({ notes: `https://meet.google.com/abc-defg-hij\n${source}` });
    expect(meeting.dialIn).toEqual({ number: '+1 202-555-0143', href: `tel:+12025550143${code}` });
});

test.each([
    ['Call +44 20 7946 0958 10 minutes before', '+44 20 7946 0958'],
    ['+1 202 555 0143 24 hours a day', '+1 202 555 0143'],
    ['+1 202 555 0143 2027-05-11', '+1 202 555 0143'],
    ['+44 20 7946 0958 - 10 lines', '+44 20 7946 0958'],
    ['+44 20 7946 0958. 10 people are coming', '+44 20 7946 0958'],
    ['+44 20 7946 0958 (24 hours)', '+44 20 7946 0958'],
    ['+49 30 23125000 10 Minuten vorher', '+49 30 23125000'],
    ['+49 30 23125000 2 Tage vorher', '+49 30 23125000'],
    ['+33 1 99 00 12 34 15 minutes avant', '+33 1 99 00 12 34'],
    ['+33 1 99 00 12 34 avant midi', '+33 1 99 00 12 34'],
    ['020 7946 0958 10 minutes before', '020 7946 0958'],
])('%s dials the number alone', (source, number) =>
    expect(links(source)).toEqual([[number, `tel:${number.replaceAll(' ', '')}`]]),
);
