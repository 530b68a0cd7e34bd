import { editableNotes } from '@/events/editing/editableNotes';

test.each([
    ['plain text as it is', ' a <b and c> d\n\n<https://example.com> &amp; ', null],
    ['HTML as clean lines', '<b>Soup</b><br>Bread &amp; jam', 'Soup\nBread & jam'],
    [
        'the address of a link once, after its words',
        '<a href="https://example.com/a?b=1">Join <b>now</b></a> please',
        'Join now (https://example.com/a?b=1) please',
    ],
    [
        'no second address for a link that shows its own',
        '<a href="https://example.com/">example.com</a>',
        'example.com',
    ],
])('gives %s', (_, stored, expected) => {
    expect(editableNotes(stored)).toBe(expected ?? stored);
});

test('gives all of long notes, since what it leaves out would be lost on a save', () => {
    expect(editableNotes(`${'<p>line</p>'.repeat(9000)}<p>end</p>`).endsWith('line\n\nend')).toBe(true);
});

test('gives only the start of notes past the limit', () => {
    expect(editableNotes('<p>line</p>'.repeat(100_000)).length).toBeLessThan(1000);
});
