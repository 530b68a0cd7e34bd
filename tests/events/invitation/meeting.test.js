import { LinkifyIt } from 'linkify-it';
import { invitationOf } from '../../support/invitations';

const ZOOM = 'https://us02web.zoom.us/j/81234567890?pwd=abc';
const TEAMS = 'https://teams.microsoft.com/l/meetup-join/19%3ameeting_x%40thread.v2/0?context=%7b%7d';
const MEET = 'https://meet.google.com/abc-defg-hij';
const meeting = (fields) => invitationOf(fields).meeting;

test.each([
    [{ url: ZOOM }, 'Zoom', ZOOM],
    [{ location: `Room 4 (${MEET})` }, 'Google Meet', MEET],
    [{ location: 'meet.google.com/abc-defg-hij' }, 'Google Meet', MEET],
    [{ notes: `Click here to join<${TEAMS}>` }, 'Microsoft Teams', TEAMS],
    [{ notes: `<a href="${ZOOM}&amp;from=addon">Join</a>` }, 'Zoom', `${ZOOM}&from=addon`],
    [{ notes: `Get it at https://zoom.us/download first.\nİ: ${ZOOM}.` }, 'Zoom', ZOOM],
    [{ notes: `https://www.google.com/url?q=${encodeURIComponent(ZOOM)}&sa=D` }, 'Zoom', ZOOM],
    [
        { notes: `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(TEAMS)}&data=1` },
        'Microsoft Teams',
        TEAMS,
    ],
    [{ location: MEET, notes: ZOOM }, 'Google Meet', MEET],
])('%j is a meeting on %s', (fields, service, href) =>
    expect(meeting(fields)).toMatchObject({ service, href }),
);

test.each([
    'https://zoom.us.example.com/j/1',
    'https://notzoom.us/j/1',
    'https://example.com/zoom.us/j/1',
    'https://example.com/?next=https://zoom.us/j/1',
    'https://zoom.us@example.com/j/1',
    'https://example.com\\.zoom.us/j/1',
    'zoommtg://zoom.us/j/1',
    'https://support.zoom.us/hc/articles/1',
    'https://teams.microsoft.com/meetingOptions/?id=1',
    'https://www.google.com/url?q=%E0zoom.us/j/1',
])('%s is no meeting', (notes) => expect(meeting({ notes })).toBeNull());

test('a link at the end of 100 kB is found without searching the text before it', () => {
    const searched = jest.spyOn(LinkifyIt.prototype, 'match');
    expect(meeting({ notes: `${'word '.repeat(20_000)}${ZOOM}` }).href).toBe(ZOOM);
    expect(searched.mock.calls).toEqual([]);
    searched.mockRestore();
});

test.each([
    [{ location: 'North room, 3rd floor' }, [['North room', '3rd floor', null]]],
    [{ location: 'Town Hall\n1 High St,\r\nLeeds' }, [['Town Hall', '1 High St, Leeds', null]]],
    [
        { location: 'https://www.example.com/hall' },
        [['example.com', '/hall', 'https://www.example.com/hall']],
    ],
    [{ location: 'Call +1 202 555 0143' }, [['+1 202 555 0143', '', 'tel:+12025550143']]],
    [{ location: `Room 4; ${ZOOM}` }, [['Room 4', '', null]]],
    [{ location: ZOOM, url: ZOOM }, []],
    [{ location: 'Microsoft Teams Meeting', notes: TEAMS }, []],
    [{ location: ' ', url: 'javascript:go()' }, []],
    [{ url: 'https://example.com/' }, [['example.com', '', 'https://example.com/']]],
    [{ url: ZOOM, location: MEET }, [['meet.google.com', '/abc-defg-hij', MEET]]],
])('the places of %j', (fields, expected) => {
    const places = invitationOf(fields).places;
    expect(places.map(({ name, detail, href }) => [name, detail, href ?? null])).toEqual(expected);
});
