import { serviceNames } from '@/events/invitation/services';
import { invitationOf } from '../../support/invitations';

const ZOOM = 'https://us02web.zoom.us/j/85550001111?pwd=abc';
const TEAMS = 'https://teams.microsoft.com/l/meetup-join/19%3ameeting_x%40thread.v2/0?context=%7b%7d';
const meetingIn = (notes) => invitationOf({ notes }).meeting;
const list = (text) => text.trim().split(/\s+/);

const SAMPLES = {
    Zoom: `zoom.us/j/5550001111 example.zoom.us/my/studio zoom.us/w/5550001111?tk=a app.zoom.us/wc/join/5550001111
        example.zoomgov.com/j/1615550001 example.zoom-x.de/j/65550001111 zoom.com.cn/j/5550001111
        calendly.com/events/0a1b/zoom reclaim.ai/z/studio`,
    'Microsoft Teams': `teams.microsoft.com/meet/2555000111?p=a gov.teams.microsoft.us/l/meetup-join/19%3a
        dod.teams.microsoft.us/l/meetup-join/19%3a teams.cloud.microsoft/meet/2555000111?p=a
        teams.live.com/meet/9555000111?p=a teams.microsoftonline.cn/l/meetup-join/19%3a
        teams.microsoft.com:443/l/meetup-join/19%3a calendly.com/events/0a1b/microsoft_teams`,
    'Google Meet': `meet.google.com/abc-defg-hij?hs=224 meet.google.com/lookup/studio
        meet.google.com/_meet/abc-defg-hij stream.meet.google.com/stream/0a1b calendly.com/events/0a1b/google_meet`,
    Webex: `example.webex.com/meet/studio example.webex.com/example/j.php?MTID=m1
        example.webexgov.us/join/studio example.webex.com.cn/meet/studio calendly.com/events/0a1b/webex`,
    FaceTime: 'facetime.apple.com/join#v=1&p=a',
    'GoTo Meeting': 'meet.goto.com/555000111 global.gotomeeting.com/join/555000111 www.gotomeet.me/studio',
    'GoTo Webinar': 'global.gotowebinar.com/join/555000111/222',
    'Jitsi Meet': 'meet.jit.si/Studio meet.ffmuc.net/Studio',
    '8x8': '8x8.vc/example/studio',
    Whereby: 'whereby.com/studio example.whereby.com/studio',
    Slack: 'app.slack.com/huddle/T01/C01 app.slack-gov.com/huddle/T01/C01',
    Discord: 'discord.gg/aBcDeF discord.com/events/1/2',
    Skype: 'join.skype.com/aBcDeF123',
    'Skype for Business': 'meet.lync.com/example/studio/AB12CD',
    'Amazon Chime': 'chime.aws/5550001111 app.chime.aws/meetings/5550001111',
    RingCentral: 'v.ringcentral.com/join/555000111 meetings.ringcentral.com/j/5550001111',
    BlueJeans: 'bluejeans.com/555000111/2222',
    Dialpad: 'meetings.dialpad.com/studio www.uberconference.com/studio',
    Vonage: 'meetings.vonage.com/555000111',
    Lifesize: 'call.lifesizecloud.com/5550001',
    'join.me': 'join.me/studio',
    TeamViewer: 'go.teamviewer.com/v15/m55500011',
    'Adobe Connect': 'example.adobeconnect.com/studio',
    'Zoho Meeting': 'meeting.zoho.eu/meeting/join?key=555000111 meet.zoho.com/aBcDeF',
    Lark: 'vc.larksuite.com/j/555000111',
    Feishu: 'vc.feishu.cn/j/555000111',
    'Tencent Meeting': 'meeting.tencent.com/dm/aBcDeF voovmeeting.com/dm/aBcDeF',
    DingTalk: 'meeting.dingtalk.com/j/aBcDeF',
    'Yandex Telemost': 'telemost.yandex.ru/j/55500011112222',
    WhatsApp: 'call.whatsapp.com/video/aBcDeF',
    Signal: 'signal.link/call/#key=bcdf-ghkm',
    Telegram: 't.me/studio?videochat',
    'Element Call': 'call.element.io/room/#/studio',
    'Proton Meet': 'meet.proton.me/join/id-aBcDeF#pwd-a',
    'Brave Talk': 'talk.brave.com/aBcDeF',
    kMeet: 'kmeet.infomaniak.com/studio',
    Visio: 'visio.numerique.gouv.fr/abc-defg-hij',
    DFNconf: 'conf.dfn.de/webapp/conference/97555000',
    Daily: 'example.daily.co/studio',
    Gather: 'app.gather.town/app/aBcDeF/studio',
    Tuple: 'tuple.app/c/aBcDeF',
    Pop: 'pop.com/j/555-000-111',
    Pumble: 'meet.pumble.com/abc-defg-hij',
    Livestorm: 'app.livestorm.co/example/launch/live',
    Demio: 'event.demio.com/join/aBcDeF',
    Riverside: 'riverside.fm/studio/example',
    StreamYard: 'streamyard.com/ab3de5gh7j',
    'Class Collaborate': 'eu.bbcollab.com/guest/0a1b2c',
    'Doxy.me': 'doxy.me/clinic',
    VSee: 'vsee.com/c/0a1b2c',
    'Cal Video': 'app.cal.com/video/aBcDeF',
    Luma: 'lu.ma/join/g-aBcDeF',
    Gong: 'join.gong.io/example/studio',
    Chorus: 'go.chorus.ai/5550001111',
};

test('there are at least 40 services, and each has a sample', () => {
    expect(serviceNames.size).toBeGreaterThanOrEqual(40);
    expect(Object.keys(SAMPLES).sort()).toEqual([...serviceNames].sort());
});

test.each(Object.entries(SAMPLES))('%s joins from the url, the location and the notes', (service, links) => {
    for (const href of list(links).map((link) => `https://${link}`))
        for (const fields of [
            { url: href },
            { location: `Room 4; ${href}` },
            { notes: `We meet at ${href}.` },
        ])
            expect(invitationOf(fields).meeting).toMatchObject({ service, href });
});

const HELP_PAGES = list(`
    zoom.us/u/kbExample zoom.us/test zoom.us/join support.zoom.com/hc/en aka.ms/JoinTeamsMeeting
    teams.microsoft.com/meetingOptions/?id=1 dialin.teams.microsoft.com/usp/pstnconferencing
    teams.microsoft.com/l/meeting/new teams.microsoft.com/l/channel/19%3a meet.google.com/new
    meet.google.com/tel/abc-defg-hij tel.meet/abc-defg-hij help.webex.com/meet/article
    example.webex.com/example/globalcallin.php?MTID=m1 example.webex.com/example/ldr.php?RCID=1
    www.webex.com/meet/ meet.goto.com/install global.gotomeeting.com/install/555000111
    link.gotomeeting.com/system-check meet.jit.si/static/dialInInfo.html?room=Studio
    8x8.vc/example/static/dialInInfo.html?room=studio chime.aws/dialinnumbers/ whereby.com/information/pricing
    app.slack.com/client/T01/C01 calendly.com/cancellations/0a1b calendly.com/studio/30min
    www.daily.co/products/video-sdk dashboard.daily.co/rooms www.adobeconnect.com/webinars
    example.adobeconnect.com/common/help/en/support/meeting_test.htm meetings.dialpad.com/international
    doxy.me/precall-test t.me/studio jitsi.github.io/handbook`);

test('no help page joins, and none hides the call after it', () => {
    const hosts = Object.values(SAMPLES).flatMap((links) => list(links).map((link) => link.split('/')[0]));
    const ownPages = hosts.flatMap((host) =>
        ['', 'help', 'support/article/1', 'download', 'en/privacy', 'en-us/pricing'].map(
            (page) => `${host}/${page}`,
        ),
    );
    const pages = [...HELP_PAGES, ...ownPages].map((page) => `https://${page}`);
    expect(pages.filter(meetingIn)).toEqual([]);
    expect(pages.filter((page) => meetingIn(`${page}\n${ZOOM}`).href !== ZOOM)).toEqual([]);
});

const encoded = encodeURIComponent;
const safeLinks = (href) => `https://gcc02.safelinks.protection.outlook.com/?url=${encoded(href)}&data=05`;

describe.each([ZOOM, TEAMS])('%s joins through', (href) =>
    test.each([
        safeLinks(href),
        `https://usg01.safelinks.protection.office365.us/?url=${encoded(href)}&data=05`,
        `https://www.google.com/url?q=${encoded(safeLinks(href))}&sa=D`,
        `https://urldefense.com/v3/__${href}__;!!AbC!dEf$`,
        `https://urldefense.com/v3/__${href.replace('//', '/').replaceAll('%', '*')}__;JSUlJQ!!AbC!dEf$`,
        `https://urldefense.proofpoint.com/v2/url?u=${encoded(href).replaceAll('-', '%2D').replaceAll('_', '%5F').replaceAll('%2F', '_').replaceAll('%', '-')}&d=Dw`,
        `https://linkprotect.cudasvc.com/url?a=${encoded(href)}&c=E,1`,
        `https://secure-web.cisco.com/1aBc/${encoded(href)}`,
        `https://eu-west-1.protection.sophos.com/?d=example.com&u=${btoa(href)}&i=a`,
        `https://smex-ctp.trendmicro.com/wis/clicktime/v1/query?url=${encoded(href)}&umid=1`,
        `https://clicktime.symantec.com/3aBc?u=${encoded(href)}`,
        `https://protect2.fireeye.com/v1/url?k=1&u=${encoded(href)}`,
        `https://protect.checkpoint.com/v2/___${href}___.YzJ1`,
    ])('%s', (wrapped) => {
        for (const notes of [wrapped, `Join<${wrapped}>`, `<a href="${wrapped}">Join</a>`])
            expect(meetingIn(notes)?.href).toBe(href);
    }),
);

test.each([
    ['zoommtg://zoom.us/join?confno=5550001111', 'https://zoom.us/j/5550001111'],
    ['zoommtg://zoom.us/join?action=join&confno=5550001111&pwd=abc', 'https://zoom.us/j/5550001111?pwd=abc'],
    ['zoomus://zoomgov.com/join?confno=5550001111&pwd=abc', 'https://zoomgov.com/j/5550001111?pwd=abc'],
    ['msteams:/l/meetup-join/19%3a', 'https://teams.microsoft.com/l/meetup-join/19%3a'],
    ['jitsi-meet://meet.jit.si/Studio', 'https://meet.jit.si/Studio'],
    ['chime://meeting?pin=5550001111', 'https://chime.aws/5550001111'],
    ['slack://join-huddle?team=T01&id=C01', 'https://app.slack.com/huddle/T01/C01'],
])('%s joins through the web, and is no place', (location, href) =>
    expect(invitationOf({ location })).toMatchObject({ meeting: { href }, places: [] }),
);

test.each([
    `https://urldefense.com.example.com/v3/__${ZOOM}__;!!a$`,
    safeLinks('https://example.com/zoom.us/j/1'),
    safeLinks('javascript:go()//zoom.us/j/1'),
    'zoommtg://example.com/join?confno=5550001111',
])('%s only looks like a call', (notes) => expect(meetingIn(notes)).toBeNull());

test.each([
    ['https://meet.jit.si/Studio', 'Jitsi Meet'],
    ['https://jitsi.example.org/Studio', 'jitsi.example.org'],
])('%s joins when only the url holds it', (url, service) =>
    expect(invitationOf({ url, notes: 'Weekly' })).toMatchObject({
        meeting: { service, href: url },
        places: [],
    }),
);

describe('of several links', () => {
    const bare = ZOOM.split('?')[0];
    const teams = 'https://teams.microsoft.com/meet/2555000111';

    test.each([
        [{ notes: `${bare}\n${ZOOM}` }, ZOOM],
        [{ notes: `${ZOOM}\n${bare}` }, ZOOM],
        [{ location: bare, notes: `<a href="${ZOOM}">${bare}</a>` }, ZOOM],
        [{ url: 'https://zoom.us/j/85550001111', notes: safeLinks(ZOOM) }, ZOOM],
        [
            { notes: 'https://zoom.us/my/studio https://zoom.us/my/studio?pwd=a' },
            'https://zoom.us/my/studio?pwd=a',
        ],
        [{ location: teams, notes: `${teams}?p=a` }, `${teams}?p=a`],
        [{ notes: `https://calendly.com/events/0a1b/zoom\n${ZOOM}` }, ZOOM],
    ])('%j gives the fuller', (fields, href) => expect(invitationOf(fields).meeting.href).toBe(href));

    test("another call's passcode and number are not borrowed", () => {
        const other = 'https://zoom.us/j/95550002222?pwd=x\nPasscode: 1357\n+12025550143,,95550002222#';
        for (const fields of [{ notes: `${bare}\n\nOverflow:\n${other}` }, { location: bare, notes: other }])
            expect(invitationOf(fields).meeting).toMatchObject({ href: bare, passcode: null, dialIn: null });
    });
});
