import { domainsOf, safeLink, webAddressOf } from './links';
import { isWrapper, throughWeb, unwrapped } from './wrappers';

/** A link that joins a call. */
export interface Call {
    service: string;
    href: string;
    /** Where the link holds it. */
    id: string | null;
    /** A booking page, which only passes on to the call. */
    isIndirect: boolean;
}

/**
 * Name, domains with their subdomains, and a call's path, whose first group is the meeting's id. A domain that
 * starts with a dot has its calls only on its customers' subdomains.
 */
type Service = [name: string, domains: string, path: RegExp];

// Where rooms have free names, these tell the pages of the service's own site from them.
const OWN_PAGE =
    /(?:about|blog|careers|contact|docs|downloads?|faq|features|help|information|install|international|legal|login|plans|precall-test|pricing|privacy|products?|security|settings|sign-?(?:in|up)|static|support|terms|user|[a-z]{2}(?:-[a-z]{2})?)(?:[/?#.]|$)|[^?#]*\/(?:static|help|support)\//;
const freelyNamed = (path: RegExp) => new RegExp(`^/(?!${OWN_PAGE.source})${path.source}`, 'i');
const NAMED_ROOM = freelyNamed(/[\w%\u00c0-\u1fff]/);
const NUMBERED_ROOM = /^\/(\d{6,})/;

const SERVICES: Service[] = [
    [
        'Zoom',
        'zoom.us zoom.com zoomgov.com zoom.com.cn zoom-x.de',
        /^\/(?:(?:[jws]|wc(?:\/join)?)\/(\d+)|my\/.)/,
    ],
    [
        'Microsoft Teams',
        'teams.microsoft.com teams.microsoft.us teams.microsoftonline.cn teams.cloud.microsoft teams.live.com',
        /^\/(?:(?:_#\/|v2\/\?meetingjoin=true#\/)?l\/meetup-join\/.|meet\/(\d+))/,
    ],
    [
        'Google Meet',
        'meet.google.com',
        /^\/(?:(?:_meet\/)?([a-z]{3}-[a-z]{4}-[a-z]{3})\b|(?:lookup|stream)\/.)/i,
    ],
    [
        'Webex',
        'webex.com webex.com.cn webexgov.us',
        /^\/(?:(?:meet|join|wbxmjs\/joinservice)\/.|[\w-]+\/(?:j|e|onstage\/g)\.php\?.|webappng\/sites\/[\w-]+\/meeting\/(?:info|download)\/.)/,
    ],
    ['FaceTime', 'facetime.apple.com', /^\/join\/?#./],
    ['GoTo Meeting', 'meet.goto.com gotomeet.me', NAMED_ROOM],
    ['GoTo Meeting', 'gotomeeting.com app.goto.com', /^\/(?:join|meeting)\/(\d+)/],
    ['GoTo Webinar', 'gotowebinar.com', /^\/join\/\d/],
    ['Jitsi Meet', 'meet.jit.si meet.ffmuc.net framatalk.org', NAMED_ROOM],
    ['8x8', '8x8.vc', NAMED_ROOM],
    ['Whereby', 'whereby.com', NAMED_ROOM],
    ['Slack', 'app.slack.com app.slack-gov.com', /^\/huddle\/./],
    ['Discord', 'discord.com', /^\/(?:events|invite)\/./],
    ['Discord', 'discord.gg', NAMED_ROOM],
    ['Skype', 'join.skype.com', NAMED_ROOM],
    ['Skype for Business', 'meet.lync.com', freelyNamed(/[\w.-]+\/[\w.-]+\/\w/)],
    ['Amazon Chime', 'chime.aws', /^\/(?:meetings\/)?(\d{10})/],
    ['RingCentral', 'v.ringcentral.com meetings.ringcentral.com', /^\/(?:join|j)\/(\d+)/],
    ['BlueJeans', 'bluejeans.com', NUMBERED_ROOM],
    ['Dialpad', 'meetings.dialpad.com uberconference.com', NAMED_ROOM],
    ['Vonage', 'meetings.vonage.com', NUMBERED_ROOM],
    ['Lifesize', 'call.lifesizecloud.com', NUMBERED_ROOM],
    ['join.me', 'join.me', NAMED_ROOM],
    ['TeamViewer', 'go.teamviewer.com', /^\/(?:v\d+\/)?m\d/],
    ['Adobe Connect', '.adobeconnect.com', NAMED_ROOM],
    ['Zoho Meeting', 'meeting.zoho.com meeting.zoho.eu meeting.zoho.in', /^\/(?:meeting\/)?join\?./],
    ['Zoho Meeting', 'meet.zoho.com meet.zoho.eu meet.zoho.in', NAMED_ROOM],
    ['Lark', 'larksuite.com', /^\/j\/(\d+)/],
    ['Feishu', 'vc.feishu.cn', /^\/j\/(\d+)/],
    ['Tencent Meeting', 'meeting.tencent.com voovmeeting.com', /^\/(?:dm|dw|s|p)\/./],
    ['DingTalk', 'meeting.dingtalk.com', /^\/j\/./],
    ['Yandex Telemost', 'telemost.yandex.ru telemost.yandex.com telemost.360.yandex.ru', /^\/j\/(\d+)/],
    ['WhatsApp', 'call.whatsapp.com', /^\/(?:video|voice)\/./],
    ['Signal', 'signal.link', /^\/call\/?#./],
    ['Telegram', 't.me', /^\/(?:call\/.|\w+\?(?:videochat|voicechat))/],
    ['Element Call', 'call.element.io', NAMED_ROOM],
    ['Proton Meet', 'meet.proton.me', /^\/join\/./],
    ['Brave Talk', 'talk.brave.com', NAMED_ROOM],
    ['kMeet', 'kmeet.infomaniak.com', NAMED_ROOM],
    ['Visio', 'visio.numerique.gouv.fr webconf.numerique.gouv.fr', NAMED_ROOM],
    ['DFNconf', 'conf.dfn.de', /^\/webapp\/.*conference[=/]./],
    ['Daily', '.daily.co', NAMED_ROOM],
    ['Gather', 'app.gather.town app.v2.gather.town', /^\/app\/./],
    ['Tuple', 'tuple.app', /^\/c\/./],
    ['Pop', 'pop.com', /^\/j\/./],
    ['Pumble', 'meet.pumble.com', NAMED_ROOM],
    ['Livestorm', 'app.livestorm.co', freelyNamed(/[\w-]+\/[\w-]/)],
    ['Demio', 'event.demio.com', /^\/join\/./],
    ['Riverside', 'riverside.fm riverside.com', /^\/studio\/./],
    ['StreamYard', 'streamyard.com', /^\/(?=[a-z]*\d)[a-z\d]{10}(?:[?#]|$)/],
    ['Class Collaborate', 'bbcollab.com', /^\/(?:guest|invite)\/./],
    ['Doxy.me', 'doxy.me', NAMED_ROOM],
    ['VSee', 'vsee.com', /^\/c\/./],
    ['Cal Video', 'app.cal.com', /^\/video\/./],
];

const BOOKING_PAGES: Service[] = [
    ['Google Meet', 'calendly.com', /^\/events\/[\w-]+\/google_meet/],
    ['Microsoft Teams', 'calendly.com', /^\/events\/[\w-]+\/microsoft_teams/],
    ['Zoom', 'calendly.com', /^\/events\/[\w-]+\/zoom/],
    ['Webex', 'calendly.com', /^\/events\/[\w-]+\/webex/],
    ['GoTo Meeting', 'calendly.com', /^\/events\/[\w-]+\/gotomeeting/],
    ['Zoom', 'reclaim.ai', /^\/z\/./],
    ['Luma', 'lu.ma luma.com', /^\/join\/./],
    ['Gong', 'join.gong.io', NAMED_ROOM],
    ['Chorus', 'go.chorus.ai', NUMBERED_ROOM],
];

const HELP_HOST = /^(?:help|support|docs|blog|status|community|developers?|learn|explore|dashboard)\./;
const OWN_JITSI_HOST = /^jitsi\.(?!git(?:hub|lab)\.io$)[^.]+\.[^.]+(?:\.[a-z]{2})?$/;

const BY_DOMAIN = new Map<string, Service[]>();
for (const service of [...SERVICES, ...BOOKING_PAGES])
    for (const domain of service[1].split(' '))
        BY_DOMAIN.set(domain, [...(BY_DOMAIN.get(domain) ?? []), service]);

function servicesOn(host: string): Service[] {
    if (HELP_HOST.test(host)) return [];
    // Anyone can run such a server, so it goes by its host's name.
    if (OWN_JITSI_HOST.test(host)) return [[host, host, NAMED_ROOM]];
    const domains = domainsOf(host);
    if (!host.startsWith('www.')) domains.push(`.${domains[1]}`);
    return domains.flatMap((domain) => BY_DOMAIN.get(domain) ?? []);
}

export const mayLeadToCall = (host: string): boolean => isWrapper(host) || servicesOn(host).length > 0;

/** The call that a link joins, through any wrapper or app scheme. */
export function callAt(link: string): Call | null {
    const target = unwrapped(throughWeb(link));
    const address = webAddressOf(target);
    if (!address) return null;
    for (const service of servicesOn(address.host)) {
        const room = service[2].exec(address.path);
        const href = room && safeLink(target);
        if (href)
            return {
                service: service[0],
                href,
                id: room[1] ?? null,
                isIndirect: BOOKING_PAGES.includes(service),
            };
    }
    return null;
}

/** One invitation often links to its call in several ways. */
export const isSameCall = (one: Call, other: Call): boolean =>
    one.service === other.service && (!one.id || !other.id || one.id === other.id);

/** Pages that only a provider's own text links to: help, more numbers, options, and where an event came from. */
const NOTICES = new RegExp(
    `^https?://(?:[\\w-]+\\.){0,3}(?:${[
        /zoom(?:gov|-x)?\.(?:us|com|de)\/(?:u\/|zoomconference|skype\/|launch\/|agenda\/|meetings?\/[^?]*\/(?:ics|invitations))/,
        /aka\.ms\/JoinTeamsMeeting|dialin\.teams\.|teams\.[a-z.]+\/(?:meetingOptions|usp\/)/,
        /microsoft\.com\/[\w/-]*microsoft-teams\/(?:download-app|join-a-meeting)/,
        /tel\.meet\/|meet\.google\.com\/tel\/|support\.google\.com\/a\/users\/answer\/9282720/,
        /(?:help|collaborationhelp)\.(?:webex|cisco)\.com\/?$|webex\.com\/(?:msteams|[^?]*(?:globalcallin|tollfree))/,
        /(?:goto|gotomeeting)\.com\/(?:install|system-check)|chime\.aws\/dialinnumbers/,
        /(?:jit\.si|8x8\.vc)\/(?:[\w-]+\/)?static\/dialInInfo/,
        /calendly\.com\/(?:cancellations|reschedulings)\//,
        /g\.co\/calendar|mail\.google\.com\/mail\?extsrc=cal/,
        /tripit\.com(?:\/trip\/|\/?$)/,
    ]
        .map(({ source }) => source)
        .join('|')})`,
    'i',
);

export const isNotice = (link: string): boolean => NOTICES.test(unwrapped(link));

export const serviceNames = new Set([...SERVICES, ...BOOKING_PAGES].map(([name]) => name));
