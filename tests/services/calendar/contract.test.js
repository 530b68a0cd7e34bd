import { setUp, STORES } from '../../support/phones';
import { withObviousWrites } from '../../support/phones/obviousWrites';
import { contract } from '../../support/storeContract';

describe.each(STORES)('%s', (kind) => {
    test.each(Object.keys(contract))('%s', (name) => contract[name]((options) => setUp(kind, options)));
});

describe("the library's obvious calls", () => {
    const onBoth = [
        'repeats on the chosen weekdays, from the first of them',
        'includes the last day of a repeat, and keeps the clock time across a clock change',
        'changes only the given fields of an event',
        'moves one occurrence, with its reminders',
        'moves a weekly meeting from Tuesday to Wednesday from then on',
        'stops repeating from an occurrence on, and keeps the past',
    ];
    const onAndroid = [
        'acceptance check 6: deleting the third of five with "This and following" leaves two',
        'finds the late occurrences of a series with a count',
        'ends an endless series before the cut, and removes it from its first occurrence',
    ];
    const cases = [
        ...onBoth.map((name) => ['iOS', name]),
        ...[...onBoth, ...onAndroid].map((name) => ['Android, synced', name]),
        [
            'Android, never synced',
            'keeps the rest of an endless series, and other events, when one occurrence goes',
        ],
    ];
    const run = (kind, name) =>
        contract[name]((options) => setUp(kind, { ...options, wrap: withObviousWrites }));

    test.each(cases)('on %s fail "%s"', async (kind, name) => {
        // Only a failed expectation has a matcherResult, so a fault in the fakes cannot pass for one.
        await expect(run(kind, name)).rejects.toHaveProperty('matcherResult');
    });

    test('on Android cannot save a birthday', async () => {
        const check = run('Android, synced', 'repeats all-day events, with and without an end');
        await expect(check).rejects.toThrow('NumberFormatException');
    });

    test.each(['iOS', 'Android, synced'])('on %s do pass where the library is right', async (kind) => {
        await run(kind, 'reads back every field of a new event');
        await run(kind, 'deletes a single event and nothing else');
    });
});
