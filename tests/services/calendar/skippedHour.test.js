import { rule, setUp, STORES } from '../../support/phones';

/** Daily at 02:30 in Berlin, whose clocks skip that hour on 28 March. */
async function nightly(kind, occurrence = 5) {
    const world = setUp(kind);
    await world.create('03-27 02:30', { recurrence: rule('daily', { occurrence }) });
    return world;
}

describe.each(STORES.filter((kind) => kind !== 'iOS'))('%s: a split inside a skipped hour', (kind) => {
    test('keeps the clock time, the count and the deletions of the later occurrences', async () => {
        const { edit, remove, agenda, at } = await nightly(kind);
        await remove('03-30');
        const saved = await edit('03-28', { title: 'Swim' }, 'following');
        expect(saved.startDate).toBe(at('03-28 03:30'));
        expect(await agenda()).toEqual([
            '03-27 02:30 Gym',
            '03-28 03:30 Swim',
            '03-29 02:30 Swim',
            '03-31 02:30 Swim',
        ]);
    });

    test('keeps the clock time under a new rule', async () => {
        const { edit, starts } = await nightly(kind);
        await edit(
            '03-28',
            { recurrence: rule('weekly', { daysOfWeek: [0, 2], occurrence: 3 }) },
            'following',
        );
        expect(await starts()).toEqual(['03-27 02:30', '03-28 03:30', '03-30 02:30', '04-04 02:30']);
    });

    test('keeps the clock time when the new rule starts on a later day', async () => {
        const { edit, starts } = await nightly(kind);
        await edit('03-28', { recurrence: rule('weekly', { daysOfWeek: [2], occurrence: 2 }) }, 'following');
        expect(await starts()).toEqual(['03-27 02:30', '03-30 02:30', '04-06 02:30']);
    });

    test('takes a time that the user chose', async () => {
        const { edit, dates, starts } = await nightly(kind, 3);
        await edit('03-28', dates('03-28 05:00'), 'following');
        expect(await starts()).toEqual(['03-27 02:30', '03-28 05:00', '03-29 05:00']);
    });

    test('adds nothing after the last occurrence', async () => {
        const { edit, agenda } = await nightly(kind, 2);
        await edit('03-28', { title: 'Swim' }, 'following');
        expect(await agenda()).toEqual(['03-27 02:30 Gym', '03-28 03:30 Swim']);
    });
});

test('iOS, which splits a series by itself, is not asked to inside a skipped hour', async () => {
    const { store, on } = await nightly('iOS');
    const allowed = { this: null, following: null };
    expect(await store.refusals(await on('03-28'))).toMatchObject({
        edit: { this: null, following: expect.stringContaining('clocks') },
        delete: allowed,
    });
    expect(await store.refusals(await on('03-29'))).toMatchObject({ edit: allowed, delete: allowed });
});
