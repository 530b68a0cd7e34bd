import { invitationOf } from '../../support/invitations';

const ZOOM = 'https://zoom.us/j/5550001111';
const targetsOf = (location) =>
    invitationOf({ location }).places.map(
        ({ kind, name, detail, address, href }) =>
            `${kind}: ${address ?? href ?? [name, detail].filter(Boolean).join(', ')}`,
    );

test.each([
    [
        'Cafe Rosa, 12 Mill Lane, Leeds, +44 113 496 0000',
        ['address: Cafe Rosa, 12 Mill Lane, Leeds', 'phone: tel:+441134960000'],
    ],
    ['12 Mill Lane, Leeds (Tel: 0113 496 0000)', ['address: 12 Mill Lane, Leeds', 'phone: tel:01134960000']],
    ['(202) 555-0143; 1 Main St, Springfield', ['address: 1 Main St, Springfield', 'phone: tel:2025550143']],
    [
        'Hauptstraße 5, 10115 Berlin, https://example.com/anfahrt',
        ['address: Hauptstraße 5, 10115 Berlin', 'link: https://example.com/anfahrt'],
    ],
    [
        'Microsoft Teams Meeting; Room 4, 1 Main St, Leeds',
        ['room: Microsoft Teams Meeting', 'room: Room 4', 'address: 1 Main St, Leeds'],
    ],
    [
        `Room 4; 1 Main St, Leeds; ${ZOOM}; +44 113 496 0000`,
        ['room: Room 4', 'address: 1 Main St, Leeds', 'phone: tel:+441134960000'],
    ],
    ['1 Main St, 2nd floor, Leeds', ['address: 1 Main St, 2nd floor, Leeds']],
    ['350 5th Ave', ['address: 350 5th Ave']],
    ['12 rue de la Paix, 75002 Paris', ['address: 12 rue de la Paix, 75002 Paris']],
    ['東京都千代田区丸の内1丁目', ['address: 東京都千代田区丸の内1丁目']],
    ['53.7997, -1.5492', ['address: 53.7997, -1.5492']],
    ['Central Station', ['address: Central Station']],
    ['London Euston', ['name: London Euston']],
    ['Little Lisbon, +44 113 496 0000', ['name: Little Lisbon', 'phone: tel:+441134960000']],
    [`Jupiter; ${ZOOM}`, ['room: Jupiter']],
    ['+12025550143,,123456#', ['phone: tel:+12025550143,,123456%23']],
    [`${ZOOM} (Passcode: 246810)`, []],
])('%s', (location, targets) => expect(targetsOf(location)).toEqual(targets));

test.each([
    'Microsoft Teams Meeting',
    'Zoom',
    'Online',
    'TBD',
    'Room 4',
    'Home',
    '4.12',
    'North room, 3rd floor',
    'Jupiter, 2nd floor',
    'Conference Room B, 1st floor',
    'Besprechungsraum 2.14',
    'HQ-2-Library (8) [TV]',
    'Meeting ID: 555 000 11111',
    'intent://scan/#Intent;end',
])('%s is shown, but does not go to the map', (location) => {
    const kinds = invitationOf({ location }).places.map(({ kind }) => kind);
    expect(new Set(kinds)).toEqual(new Set(['room']));
});

test("a service's name is dropped once the meeting says it", () => {
    const { places } = invitationOf({ location: 'Zoom Meeting; Room 4, 1 Main St, Leeds', notes: ZOOM });
    expect(places.map(({ name }) => name)).toEqual(['Room 4', '1 Main St']);
});

test('a location may hold the passcode', () =>
    expect(invitationOf({ location: `${ZOOM} (Passcode: 246810)` }).meeting.passcode).toBe('246810'));
