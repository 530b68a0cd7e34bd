import { ownZoneWords } from '@/events/words/zoneWords';
import { eventFrom, eventWith, viewpointAt } from '../../support/wording';

const said = (event) => ownZoneWords(event, viewpointAt())?.replace(/\b(Mon|Tue|Wed),/g, '$1') ?? null;

test.each([
    ['America/New_York', '05:00 – 06:30 New York time'],
    ['America/Argentina/Buenos_Aires', '06:00 – 07:30 Buenos Aires time'],
    ['Pacific/Pago_Pago', 'Mon 10 May, 22:00 – 23:30 Pago Pago time'],
    ['Pacific/Honolulu', 'Mon 10 May, 23:00 – Tue 11 May, 00:30 Honolulu time'],
    ['GMT+05:30', '14:30 – 16:00 GMT+05:30'],
    ['GMT-03:30', '05:30 – 07:00 GMT-03:30'],
    ['Etc/GMT+5', '04:00 – 05:30 GMT-5'],
    ['Etc/UTC', '09:00 – 10:30 UTC'],
    ['Europe/Paris', null],
    ['Somewhere/Else', null],
    [undefined, null],
])('11:00 in Berlin, written in %s, adds "%s"', (timeZone, words) =>
    expect(said(eventWith({ timeZone }))).toBe(words),
);

test('an all-day event has no zone', () => {
    expect(said(eventFrom('2027-05-11', '2027-05-11', { timeZone: 'UTC' }))).toBeNull();
});
