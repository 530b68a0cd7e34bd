// Invitations as each service lays them out, with what a person in a hurry needs from each.
// `dialIn` is by the phone's region, and `lead` is all of the notes that shows before unfolding.

const RULE = '_'.repeat(80);
const GOOGLE_RULE = `-::~:~::~${':~'.repeat(36)}::~:~::-`;
const ZOOM = 'https://us02web.zoom.us/j/85550001111?pwd=Zk9xT2pQb1RkUT09.1';
const TEAMS =
    'https://teams.microsoft.com/l/meetup-join/19%3ameeting_NzU1ZmQ0YjAtZXhhbXBsZQ%40thread.v2/0?context=%7b%22Tid%22%3a%2200000000-1111-2222-3333-444444444444%22%2c%22Oid%22%3a%2255555555-6666-7777-8888-999999999999%22%7d';
const TEAMS_SHORT = 'https://teams.microsoft.com/meet/25550001112223?p=Hq4mT8xWb2KcVn7RsD';
const TEAMS_OPTIONS =
    'https://teams.microsoft.com/meetingOptions/?organizerId=5555&tenantId=0000&threadId=19_meeting_NzU1@thread.v2&messageId=0&language=en-US';
const TEAMS_NUMBERS = 'https://dialin.teams.microsoft.com/00000000-1111?id=555000111';
const TEAMS_PIN = 'https://dialin.teams.microsoft.com/usp/pstnconferencing';
const TEAMS_HELP = 'https://aka.ms/JoinTeamsMeeting?omkt=en-US';
const TEAMS_APP = 'https://www.microsoft.com/en-us/microsoft-teams/download-app';
const TEAMS_WEB = 'https://www.microsoft.com/microsoft-teams/join-a-meeting';
const MEET = 'https://meet.google.com/abc-defg-hij';
const WEBEX = 'https://example.webex.com/example/j.php?MTID=m0123456789abcdef0123456789abcdef';
const CALENDLY = 'https://calendly.com/events/0a1b2c3d-0000-1111-2222-333344445555/google_meet';

const crlf = (text) => text.replaceAll('\n', '\r\n');
const safeLinks = (href) =>
    `https://eur01.safelinks.protection.outlook.com/ap/t-59584e83/?url=${encodeURIComponent(href)}&data=05%7C02%7Cdesk%40example.com%7C${'0a1b2c3d'.repeat(24)}&sdata=AbC%3D&reserved=0`;
const throughGoogle = (href) =>
    `<a href="https://www.google.com/url?q=${encodeURIComponent(href)}&amp;sa=D&amp;source=calendar&amp;usg=AOvVaw0" target="_blank">${href}</a>`;
const link = (label, href) =>
    `<a href="${href.replaceAll('&', '&amp;')}" target="_blank" rel="noreferrer noopener" style="font-size:14px; text-decoration:underline; color:#5B5FC7">${label}</a>`;
const span = (text) => `<span style="font-size:14px; color:#616161">${text}</span>`;
const div = (...parts) => `<div style="margin-bottom:6px; overflow:hidden">${parts.join('')}</div>`;
const outlookPage = (...parts) =>
    crlf(`<html>
<head>
<meta http-equiv="Content-Type" content="text/html; charset=utf-8">
<style><!--
${'p.MsoNormal, li.MsoNormal, div.MsoNormal\n\t{margin:0cm;\n\tfont-size:11.0pt;\n\tfont-family:"Calibri",sans-serif;}\n'.repeat(20)}--></style>
</head>
<body lang="EN-GB">
${parts.join('\n')}
</body>
</html>`);

const ZOOM_NUMBERS = [
    ...['301', '305', '309', '312', '360', '386', '507', '564', '646', '669', '689', '719', '253', '346'].map(
        (area) => `+1 ${area} 555 0100 US`,
    ),
    ...['778', '780', '204', '438', '587', '647'].map((area) => `+1 ${area} 555 0110 Canada`),
    ...['0958', '0959', '0960', '0961'].map((line) => `+44 20 7946 ${line} United Kingdom`),
    ...['000', '001', '002', '003'].map((line) => `+49 69 90009 ${line} Germany`),
    '+33 1 99 00 12 34 France',
    '+61 2 5550 1234 Australia',
];
const ZOOM_CODE = ',,85550001111%23,,,,*246810%23';

export const layouts = {
    'Zoom, with many numbers and the agenda after it': {
        location: ZOOM,
        notes: `Design Team is inviting you to a scheduled Zoom meeting.

Topic: Design review
Time: May 11, 2027 11:00 AM Eastern Time (US and Canada)

Join Zoom Meeting
${ZOOM}

Meeting ID: 855 5000 1111
Passcode: 246810

---

One tap mobile
+13015550100,,85550001111#,,,,*246810# US (Washington DC)
+13055550100,,85550001111#,,,,*246810# US

---

Dial by your location
${ZOOM_NUMBERS.map((number) => `• ${number}`).join('\n')}

Meeting ID: 855 5000 1111
Passcode: 246810

Find your local number: https://us02web.zoom.us/u/kbExample

---

Join by SIP
• 85550001111@zoomcrc.com

---

Join by H.323
• 192.0.2.11 (US West)
• 192.0.2.12 (US East)
• 192.0.2.13 (Amsterdam Netherlands)

Meeting ID: 855 5000 1111
Passcode: 246810

Agenda
1. New onboarding
2. Open questions`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: {
            US: `tel:+13015550100${ZOOM_CODE}`,
            CA: `tel:+17785550110${ZOOM_CODE}`,
            GB: `tel:+442079460958${ZOOM_CODE}`,
            DE: `tel:+496990009000${ZOOM_CODE}`,
            AU: `tel:+61255501234${ZOOM_CODE}`,
            JP: `tel:+13015550100${ZOOM_CODE}`,
        },
        lead: 'Agenda\n1. New onboarding\n2. Open questions',
    },
    'Zoom in Google Calendar, with a passcode in letters and another for callers': {
        notes: `<p>Bring the <b>Q3 numbers</b>.</p><p>──────────</p><p>Finance is inviting you to a scheduled Zoom meeting.<br>Join Zoom Meeting<br>${throughGoogle(ZOOM)}</p><p>Meeting ID: 855 5000 1111<br>Passcode: r7Tq.2x</p><p>One tap mobile<br>+16465550100,,85550001111#,,,,*246810# US (New York)</p><p>Dial by your location<br>&nbsp; &nbsp; +1 646 555 0100 US (New York)<br>&nbsp; &nbsp; 888 555 0199 US Toll-free<br>&nbsp; &nbsp; +44 131 496 0000 United Kingdom<br>Meeting ID: 855 5000 1111<br>Passcode: 246810<br>Find your local number: ${throughGoogle('https://us02web.zoom.us/u/kbExample')}</p><p>──────────</p>`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', 'r7Tq.2x'],
        dialIn: { US: `tel:+16465550100${ZOOM_CODE}`, GB: `tel:+441314960000${ZOOM_CODE}` },
        lead: 'Bring the Q3 numbers.',
    },
    'Zoom with its chat and agenda links, and nothing else': {
        notes: `Support is inviting you to a scheduled Zoom meeting.

Topic: Weekly triage
Time: May 11, 2027 09:00 AM London
        Every week on Tue, 3 occurrence(s)
        May 11, 2027 09:00 AM
        May 18, 2027 09:00 AM
        May 25, 2027 09:00 AM
Please download and import the following iCalendar (.ics) files to your calendar system.
Weekly: https://us02web.zoom.us/meeting/tZExample/ics?icsToken=98tyKuExample

Join Zoom Meeting
${ZOOM}

Meeting chat link
https://us02web.zoom.us/launch/jc/85550001111

Meeting ID: 855 5000 1111
Passcode: 246810

Join instructions
https://us02web.zoom.us/meetings/85550001111/invitations?signature=Example`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { GB: null },
        lead: '',
    },
    'Zoom in German': {
        notes: `Bitte den Entwurf vorher lesen.

──────────

Vertrieb lädt Sie zu einem geplanten Zoom-Meeting ein.

Zoom-Meeting beitreten
https://example.zoom-x.de/j/65550001111?pwd=abc

Meeting-ID: 655 5000 1111
Kenncode: 135790

Schnelleinwahl mobil
+496990009000,,65550001111#,,,,*135790# Deutschland

Einwahl nach aktuellem Standort
        +49 69 90009 000 Deutschland
        +43 1 555 0100 Österreich
Meeting-ID: 655 5000 1111
Kenncode: 135790
Ortseinwahl suchen: https://example.zoom-x.de/u/cbExample`,
        meeting: ['Zoom', 'https://example.zoom-x.de/j/65550001111?pwd=abc', '655 5000 1111', '135790'],
        dialIn: {
            DE: 'tel:+496990009000,,65550001111%23,,,,*135790%23',
            AT: 'tel:+4315550100,,65550001111%23,,,,*135790%23',
        },
        lead: 'Bitte den Entwurf vorher lesen.',
    },
    'Zoom in French': {
        notes: `Équipe Produit vous invite à une réunion Zoom planifiée.

Sujet : Point hebdo
Heure : 11 mai 2027 11:00 AM Paris

Participer à la réunion Zoom
${ZOOM}

ID de réunion\u00a0: 855 5000 1111
Code secret\u00a0: 246810
Une seule touche sur l’appareil mobile
+33199001234,,85550001111#,,,,*246810# France

Composez un numéro en fonction de votre emplacement
        +33 1 99 00 12 34 France
ID de réunion\u00a0: 855 5000 1111
Code secret\u00a0: 246810
Trouvez votre numéro local\u00a0: https://us02web.zoom.us/u/kbExample

Ordre du jour : budget et planning.`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { FR: `tel:+33199001234${ZOOM_CODE}` },
        lead: 'Ordre du jour : budget et planning.',
    },
    'Zoom in Japanese': {
        notes: `資料は事前にご確認ください。

営業部さんがあなたを予約されたZoomミーティングに招待しています。

トピック: 定例会議
時間: 2027年5月11日 11:00 AM 大阪、札幌、東京

Zoomミーティングに参加する
${ZOOM}

ミーティングID: 855 5000 1111
パスコード: 246810`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { JP: null },
        lead: '資料は事前にご確認ください。',
    },
    'Zoom in Turkish, whose words are in no list': {
        notes: `Gündem: bütçe ve takvim.

Zoom Toplantısına Katılın
${ZOOM}

Toplantı Kimliği: 855 5000 1111
Parola: 246810`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { TR: null },
        lead: 'Gündem: bütçe ve takvim.',
    },
    'older Teams in plain text': {
        location: 'Microsoft Teams Meeting',
        notes: crlf(`Please review the draft first.

${RULE}
Microsoft Teams meeting
Join on your computer, mobile app or room device
Click here to join the meeting<${TEAMS}>
Meeting ID: 255 500 011 122
Passcode: aB3dEf
Download Teams<${TEAMS_APP}> | Join on the web<${TEAMS_WEB}>
Or call in (audio only)
+44 20 7946 0958,,555000111#<tel:+442079460958,,555000111#>   United Kingdom, London
Phone Conference ID: 555 000 111#
Find a local number<${TEAMS_NUMBERS}> | Reset PIN<${TEAMS_PIN}>
Learn More<${TEAMS_HELP}> | Meeting options<${TEAMS_OPTIONS}>
${RULE}
`),
        meeting: ['Microsoft Teams', TEAMS, '255 500 011 122', 'aB3dEf'],
        dialIn: { GB: 'tel:+442079460958,,555000111%23', US: 'tel:+442079460958,,555000111%23' },
        lead: 'Please review the draft first.',
    },
    'newer Teams in plain text behind Safe Links, with the agenda after it': {
        notes: crlf(`${RULE}
Microsoft Teams Need help?<${safeLinks(TEAMS_HELP)}>
Join the meeting now<${safeLinks(TEAMS)}>
Meeting ID: 255 500 011 122 3
Passcode: Xy7Zk2Qp
${'_'.repeat(32)}
Dial in by phone
+1 202-555-0143,,555000111#<tel:+12025550143,,555000111> United States, Washington
(888) 555-0199,,555000111#<tel:8885550199,,555000111> United States (Toll-free)
Find a local number<${safeLinks(TEAMS_NUMBERS)}>
Phone conference ID: 555 000 111#
Join on a video conferencing device
Tenant key: example@m.webex.com
Video ID: 115 550 001 1
More info<https://www.webex.com/msteams?confid=1155500011&tenantkey=example&domain=m.webex.com>
For organizers: Meeting options<${safeLinks(TEAMS_OPTIONS)}> | Reset dial-in PIN<${safeLinks(TEAMS_PIN)}>
${RULE}

Goals for today:
- Agree the scope
- Pick a date`),
        meeting: ['Microsoft Teams', TEAMS, '255 500 011 122 3', 'Xy7Zk2Qp'],
        dialIn: { US: 'tel:+12025550143,,555000111%23' },
        lead: 'Goals for today:\n- Agree the scope\n- Pick a date',
    },
    'newest Teams, with a short link': {
        notes: crlf(`Quick sync on the launch.
${RULE}
Microsoft Teams meeting
Join: ${TEAMS_SHORT}
Meeting ID: 255 500 011 122 23
Passcode: Lm9Np4Rs
${'_'.repeat(32)}
Need help?<${TEAMS_HELP}> | System reference<${TEAMS}>
For organizers: Meeting options<${TEAMS_OPTIONS}>
${RULE}`),
        meeting: ['Microsoft Teams', TEAMS_SHORT, '255 500 011 122 23', 'Lm9Np4Rs'],
        dialIn: { US: null },
        lead: 'Quick sync on the launch.',
    },
    'newer Teams in HTML': {
        notes: outlookPage(
            '<p class="MsoNormal">Hello all,<o:p></o:p></p>',
            '<p class="MsoNormal">We will walk through the roadmap.<o:p></o:p></p>',
            '<div class="me-email-text" style="max-width:520px">',
            div(RULE),
            div(span('Microsoft Teams'), ' ', link('Need help?', TEAMS_HELP)),
            div(link('Join the meeting now', TEAMS)),
            div(span('Meeting ID: '), span('255 500 011 122')),
            div(span('Passcode: '), span('Xy7Zk2')),
            div('<hr style="border:0; background:#D1D1D1; height:1px">'),
            div('Dial in by phone'),
            div(link('+61 2 5550 1234,,555000111#', 'tel:+61255501234,,555000111'), ' ', span('Australia')),
            div(link('Find a local number', TEAMS_NUMBERS)),
            div(span('Phone conference ID: '), span('555 000 111#')),
            div(
                span('For organizers: '),
                link('Meeting options', TEAMS_OPTIONS),
                ' | ',
                link('Reset dial-in PIN', TEAMS_PIN),
            ),
            div(RULE),
            '</div>',
        ),
        meeting: ['Microsoft Teams', TEAMS, '255 500 011 122', 'Xy7Zk2'],
        dialIn: { AU: 'tel:+61255501234,,555000111%23' },
        lead: 'Hello all,\n\nWe will walk through the roadmap.',
    },
    'older Teams in German HTML': {
        location: 'Microsoft Teams-Besprechung',
        notes: outlookPage(
            div(span(RULE)),
            div(span('Microsoft Teams-Besprechung')),
            div(span('Nehmen Sie auf dem Computer, in der mobilen App oder im Raumger&auml;t teil')),
            link('Hier klicken, um an der Besprechung teilzunehmen', TEAMS),
            div(
                span('Besprechungs-ID: '),
                span('355 500 011 122'),
                '<br>',
                span('Passcode: '),
                span('Gh5JkL'),
            ),
            div(link('Teams herunterladen', TEAMS_APP), ' | ', link('Im Web beitreten', TEAMS_WEB)),
            div(span('Oder anrufen (nur Audio)')),
            div(
                link('+49 30 23125000,,555000111#', 'tel:+493023125000,,555000111# '),
                span('&nbsp; Germany, Berlin'),
            ),
            div(span('Telefonkonferenz-ID: '), span('555 000 111#')),
            div(link('Weitere Infos', TEAMS_HELP), ' | ', link('Besprechungsoptionen', TEAMS_OPTIONS)),
            div(span(RULE)),
            '<p>Tagesordnung:</p><ul><li>Umzug</li><li>Urlaub</li></ul>',
        ),
        meeting: ['Microsoft Teams', TEAMS, '355 500 011 122', 'Gh5JkL'],
        dialIn: { DE: 'tel:+493023125000,,555000111%23' },
        lead: 'Tagesordnung:\n•\u00a0\u00a0Umzug\n•\u00a0\u00a0Urlaub',
    },
    'Teams in Spanish': {
        location: 'Reunión de Microsoft Teams',
        notes: crlf(`Revisamos el presupuesto.
${RULE}
Microsoft Teams ¿Necesita ayuda?<${TEAMS_HELP}>
Unirse a la reunión ahora<${TEAMS}>
Id. de reunión: 355 500 011 122
Código de acceso: pQ8rSt
${'_'.repeat(32)}
Para organizadores: Opciones de la reunión<${TEAMS_OPTIONS}>
${RULE}`),
        meeting: ['Microsoft Teams', TEAMS, '355 500 011 122', 'pQ8rSt'],
        dialIn: { ES: null },
        lead: 'Revisamos el presupuesto.',
    },
    'Teams in Finnish, whose words are in no list, cut off before its last rule': {
        notes: crlf(`Käydään läpi suunnitelma.
${RULE}
Microsoft Teams Tarvitsetko apua?<${TEAMS_HELP}>
Liity kokoukseen nyt<${TEAMS}>
Kokoustunnus: 355 500 011 122
Tunnuskoodi: uV6wXy
${'_'.repeat(32)}
Järjestäjille: Kokousasetukset<${TEAMS_OPTIONS}>`),
        meeting: ['Microsoft Teams', TEAMS, '355 500 011 122', 'uV6wXy'],
        dialIn: { FI: null },
        lead: 'Käydään läpi suunnitelma.',
    },
    'Google Meet': {
        notes: `Notes are in the team folder.

${GOOGLE_RULE}
Join with Google Meet: ${MEET}
Or dial: (US) \u202a+1 202-555-0143\u202c PIN: \u202a123 456 789\u202c#
More phone numbers: https://tel.meet/abc-defg-hij?pin=5550001112223&hs=7

Learn more about Meet at: https://support.google.com/a/users/answer/9282720

Please do not edit this section.
${GOOGLE_RULE}`,
        meeting: ['Google Meet', MEET, 'abc-defg-hij', null],
        dialIn: { US: 'tel:+12025550143,,123456789%23', GB: 'tel:+12025550143,,123456789%23' },
        lead: 'Notes are in the team folder.',
    },
    'Google Meet in Portuguese': {
        notes: `<b>Pauta</b><br>Metas do trimestre

${GOOGLE_RULE}
Participe com o Google Meet: ${MEET}
Ou disque: (BR) +55 11 5555-0100 PIN: 987654321#
Outros números de telefone: https://tel.meet/abc-defg-hij?pin=5550001112223&hs=7

Saiba mais sobre o Meet em: https://support.google.com/a/users/answer/9282720

Não edite esta seção.
${GOOGLE_RULE}`,
        meeting: ['Google Meet', MEET, 'abc-defg-hij', null],
        dialIn: { BR: 'tel:+551155550100,,987654321%23' },
        lead: 'Pauta\nMetas do trimestre',
    },
    'Google Meet, copied from the event': {
        notes: `Retro: what went well?

Google Meet joining info
Video call link: ${MEET}
Or dial: \u202a(GB) +44 20 7946 0958\u202c PIN: \u202a555 000 111 2223\u202c#
More phone numbers: https://tel.meet/abc-defg-hij?pin=5550001112223`,
        meeting: ['Google Meet', MEET, 'abc-defg-hij', null],
        dialIn: { GB: 'tel:+442079460958,,5550001112223%23' },
        lead: 'Retro: what went well?',
    },
    Webex: {
        notes: crlf(`Quarterly supplier review.

-- Do not delete or change any of the following text. --

When it's time, join your Webex meeting here.

Join meeting<${WEBEX}>

More ways to join:

Join from the meeting link
${WEBEX}

Join by meeting number
Meeting number (access code): 2555 000 1111
Meeting password: hT3mPq9x (48367799 from phones and video systems)

Tap to join from a mobile device (attendees only)
+1-408-555-0100,,25550001111#48367799#<tel:%2B1-408-555-0100,,*01*25550001111%2348367799%23*01*> United States Toll
Some mobile devices may ask attendees to enter a numeric password.

Join by phone
+1-408-555-0100 United States Toll
+44-20-7946-0958 United Kingdom Toll
Global call-in numbers<https://example.webex.com/example/globalcallin.php?MTID=m1>

Join from a video system or application
Dial 25550001111@example.webex.com<sip:25550001111@example.webex.com>
You can also dial 192.0.2.68 and enter your meeting number.

If you are a host, click here<https://example.webex.com/example/j.php?MTID=mffff> to view host information.

Need help? Go to https://help.webex.com`),
        meeting: ['Webex', WEBEX, '2555 000 1111', 'hT3mPq9x'],
        dialIn: {
            US: 'tel:+14085550100,,25550001111%2348367799%23',
            GB: 'tel:+442079460958,,25550001111%2348367799%23',
        },
        lead: 'Quarterly supplier review.',
    },
    'Webex as a table, with the agenda after it': {
        notes: `<table><tr><td>Join from the meeting link</td></tr><tr><td>${link(WEBEX, WEBEX)}</td></tr></table><table><tr><td>Meeting number:</td></tr><tr><td>2555 000 1111</td></tr><tr><td>Password:</td></tr><tr><td>hT3mPq9x</td></tr><tr><td>Join by phone</td></tr><tr><td>+1-408-555-0100 US Toll</td></tr><tr><td>Access code: 2555 000 1111</td></tr></table><p>We decide on the venue today.</p>`,
        meeting: ['Webex', WEBEX, '2555 000 1111', 'hT3mPq9x'],
        dialIn: { US: 'tel:+14085550100,,25550001111%23%23' },
        lead: 'We decide on the venue today.',
    },
    'Calendly with Google Meet': {
        location: 'Google Meet (instructions in description)',
        notes: `Event Name: 30 Minute Meeting

Location: This is a Google Meet web conference.
You can join this meeting from your computer, tablet, or smartphone.
${CALENDLY}

Please share anything that will help prepare for our meeting.: We need 40 seats by June.

Need to make changes to this event?
Cancel: https://calendly.com/cancellations/0a1b2c3d
Reschedule: https://calendly.com/reschedulings/0a1b2c3d

Powered by Calendly.com`,
        meeting: ['Google Meet', CALENDLY, null, null],
        dialIn: { US: null },
        lead: 'Please share anything that will help prepare for our meeting.: We need 40 seats by June.',
    },
    'Calendly with Zoom': {
        location: ZOOM,
        notes: `Event Name
Product demo

Location: This is a Zoom web conference.

You can join this meeting from your computer, tablet, or smartphone.
${ZOOM}

Password: 246810

One tap mobile:
+1 646 555 0100,,85550001111#

You can also dial in using your phone.
US: +1 646 555 0100, +1 669 555 0100
United Kingdom: +44 20 7946 0958
Meeting ID: 855-5000-1111
Find your local number: https://us02web.zoom.us/u/kbExample

Company size: 120

Need to make changes to this event?
Cancel: https://calendly.com/cancellations/0a1b2c3d
Reschedule: https://calendly.com/reschedulings/0a1b2c3d

Powered by Calendly.com`,
        meeting: ['Zoom', ZOOM, '855-5000-1111', '246810'],
        dialIn: { US: `tel:+16465550100${ZOOM_CODE}`, GB: `tel:+442079460958${ZOOM_CODE}` },
        lead: 'Company size: 120',
    },
    Gmail: {
        notes: `To see detailed information for automatically created events like this one, use the official Google Calendar app. https://g.co/calendar

This event was created from an email you received in Gmail. https://mail.google.com/mail?extsrc=cal&plid=ACUX6DExample
`,
        meeting: null,
        lead: '',
    },
    'Gmail in German, with the link under each sentence': {
        notes: `Verwenden Sie die offizielle Google Kalender App, um ausführliche Informationen zu automatisch erstellten Terminen wie diesem zu sehen. https://g.co/calendar

Dieser Termin wurde aus einer E-Mail erstellt, die Sie in Gmail erhalten haben.
https://mail.google.com/mail?extsrc=cal&plid=ACUX6DExample`,
        meeting: null,
        lead: '',
    },
    TripIt: {
        notes: `View and/or edit details in TripIt : https://www.tripit.com/trip/show/id/555000111
 

11:05 PM PDT
[Flight] SFO to BNA
Example Air 1683, Terminal 1, Gate 12
 

TripIt - organize your travel at https://www.tripit.com`,
        meeting: null,
        lead: '11:05 PM PDT\n[Flight] SFO to BNA\nExample Air 1683, Terminal 1, Gate 12',
    },
    'GoTo Meeting': {
        notes: `Contract questions only.

Please join my meeting from your computer, tablet or smartphone.
https://meet.goto.com/555000111

You can also dial in using your phone.
Access Code: 555-000-111
United States: +1 (646) 555-0100
Canada: +1 (647) 555-0110
Germany: +49 69 90009 000

Join from a video-conferencing room or system.
Meeting ID: 555-000-111
Dial in or type: 192.0.2.2 or inroomlink.goto.com
Or dial directly: 555000111@192.0.2.2 or 192.0.2.2##555000111

Get the app now and be ready when your first meeting starts: https://meet.goto.com/install`,
        meeting: ['GoTo Meeting', 'https://meet.goto.com/555000111', '555-000-111', null],
        dialIn: {
            US: 'tel:+16465550100,,555000111%23',
            CA: 'tel:+16475550110,,555000111%23',
            DE: 'tel:+496990009000,,555000111%23',
        },
        lead: 'Contract questions only.',
    },
    'Amazon Chime': {
        notes: `Cost review for May.

==============Conference Bridge Information==============
You have been invited to an online meeting, powered by Amazon Chime.

Click to join the meeting: https://chime.aws/5550001111
Meeting ID: 5550 00 1111

Call in using your phone:
United States Toll-Free: +1 855-555-0199
Meeting PIN: 5550 00 1111#
One-click Mobile Dial-in (United States (1)): +1 206-555-0100,,,5550001111#
United States (1): +1 206-555-0100
International: https://chime.aws/dialinnumbers/

SIP video system: 5550001111@meet.chime.in or meet.chime.in
=================================================`,
        meeting: ['Amazon Chime', 'https://chime.aws/5550001111', '5550 00 1111', null],
        dialIn: { US: 'tel:+12065550100,,,5550001111%23' },
        lead: 'Cost review for May.',
    },
    'Jitsi Meet': {
        notes: `Release planning, as every month.

Click the following link to join the meeting:
https://meet.jit.si/ReleasePlanning

=====

Just want to dial in on your phone?

Dial-in: +1.512.555.0100 PIN: 5550001111#

Click this link to see the dial in phone numbers for this meeting
https://meet.jit.si/static/dialInInfo.html?room=ReleasePlanning`,
        meeting: ['Jitsi Meet', 'https://meet.jit.si/ReleasePlanning', null, null],
        dialIn: { US: 'tel:+15125550100,,5550001111%23' },
        lead: 'Release planning, as every month.',
    },
    'Tencent Meeting in Chinese': {
        notes: `请提前阅读方案。

点击链接入会，或添加至会议列表：
https://meeting.tencent.com/dm/AbCdEfGh1234

#腾讯会议：555-000-111
会议密码：2468`,
        meeting: ['Tencent Meeting', 'https://meeting.tencent.com/dm/AbCdEfGh1234', '555-000-111', '2468'],
        dialIn: { CN: null },
        lead: '请提前阅读方案。',
    },
    FaceTime: {
        notes: `Bring the seating plan.

----( Video Call )----
[FaceTime]
https://facetime.apple.com/join#v=1&p=AbCdEf&k=GhIjKl
---===---`,
        meeting: ['FaceTime', 'https://facetime.apple.com/join#v=1&p=AbCdEf&k=GhIjKl', null, null],
        dialIn: { US: null },
        lead: 'Bring the seating plan.',
    },
    'Zoom in Spanish': {
        notes: `Ventas le está invitando a una reunión de Zoom programada.

Tema: Revisión semanal
Hora: 11 may 2027 11:00 a. m. Madrid

Unirse a la reunión Zoom
${ZOOM}

ID de reunión: 855 5000 1111
Código de acceso: 246810

---

Móvil con un toque
+34915550100,,85550001111#,,,,*246810# España

---

Marcar según su ubicación
• +34 91 555 0100 España
• +52 55 5555 0100 México

ID de reunión: 855 5000 1111
Código de acceso: 246810

Encuentre su número local: https://us02web.zoom.us/u/kbExample

Traed las cifras de abril.`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { ES: `tel:+34915550100${ZOOM_CODE}`, MX: `tel:+525555550100${ZOOM_CODE}` },
        lead: 'Traed las cifras de abril.',
    },
    "Zoom from Outlook's add-in": {
        notes: crlf(`Dry run of the keynote.

Hi there,

Events is inviting you to a scheduled Zoom meeting.

Join Zoom Meeting<${ZOOM}>
One tap mobile:\tUS: +16465550100,,85550001111#<tel:+16465550100,,85550001111#> or +16695550100,,85550001111#<tel:+16695550100,,85550001111#>
Meeting URL:\t${ZOOM}
Meeting ID:\t855 5000 1111
Passcode:\t246810

Join by Telephone
For higher quality, dial a number based on your current location.
Dial:
US: +1 646 555 0100 or +1 669 555 0100
United Kingdom: +44 20 7946 0958 or +44 131 496 0000
Meeting ID:\t855 5000 1111
International numbers<https://us02web.zoom.us/u/kbExample>`),
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { US: `tel:+16465550100${ZOOM_CODE}`, GB: `tel:+442079460958${ZOOM_CODE}` },
        lead: 'Dry run of the keynote.\n\nHi there,',
    },
    'a Zoom webinar': {
        notes: `Questions go in the chat.

Please click the link below to join the webinar:
https://example.zoom.us/w/95550001111?tk=abc
Passcode: 135790
Or One tap mobile :
    US: +16465550100,,95550001111#,,,,*135790#  or +16695550100,,95550001111#,,,,*135790#
Or Telephone:
    Dial(for higher quality, dial a number based on your current location):
        US: +1 646 555 0100  or +1 669 555 0100
Webinar ID: 955 5000 1111
Passcode: 135790
    International numbers available: https://example.zoom.us/u/kbExample`,
        meeting: ['Zoom', 'https://example.zoom.us/w/95550001111?tk=abc', '955 5000 1111', '135790'],
        dialIn: { US: 'tel:+16465550100,,95550001111%23,,,,*135790%23' },
        lead: 'Questions go in the chat.',
    },
    'Teams in French, with each address on a line of its own': {
        notes: crlf(`Merci de lire le dossier.
${RULE}
Réunion Microsoft Teams
Participez à partir de votre ordinateur ou de l’application mobile
Cliquez ici pour rejoindre la réunion
<${TEAMS}>
ID de la réunion\u00a0: 355 500 011 122
Code secret\u00a0: zA4bCd
Ou composer le numéro (audio seulement)
+33 1 99 00 12 34,,555000111#
<tel:+33199001234,,555000111#>   France, Paris
ID Conférence Téléphone: 555 000 111#
${RULE}`),
        meeting: ['Microsoft Teams', TEAMS, '355 500 011 122', 'zA4bCd'],
        dialIn: { FR: 'tel:+33199001234,,555000111%23' },
        lead: 'Merci de lire le dossier.',
    },
    'the oldest Teams, whose code is below its number': {
        notes: crlf(`Handover.
${RULE}
Join Microsoft Teams Meeting<${TEAMS}>
+1 202-555-0143   United States, Washington (Toll)
Conference ID: 555 000 111#
Local numbers<${TEAMS_NUMBERS}> | Learn more about Teams<${TEAMS_HELP}>
${RULE}`),
        meeting: ['Microsoft Teams', TEAMS, null, null],
        dialIn: { US: 'tel:+12025550143,,555000111%23' },
        lead: 'Handover.',
    },
    'Webex in German': {
        notes: crlf(`Abnahme der Lieferung.

-- Den nachfolgenden Text weder löschen noch ändern. --

Treten Sie zum gegebenen Zeitpunkt hier Ihrem Webex-Meeting bei.

Meeting-Kennnummer (Zugriffscode): 2555 000 1111
Meeting Passwort: hT3mPq9x

Meeting beitreten<${WEBEX}>

Über Telefon beitreten
+49-69-90009-000 Germany Toll
Globale Einwahlnummern<https://example.webex.com/example/globalcallin.php?MTID=m1>

Brauchen Sie Hilfe? Gehen Sie zu https://help.webex.com`),
        meeting: ['Webex', WEBEX, '2555 000 1111', 'hT3mPq9x'],
        dialIn: { DE: 'tel:+496990009000,,25550001111%23%23' },
        lead: 'Abnahme der Lieferung.',
    },
    'Skype for Business': {
        notes: crlf(`Monthly close.
${'.'.repeat(137)}
Join Skype Meeting<https://meet.lync.com/example/finance/AB12CD34>
Trouble Joining? Try Skype Web App<https://meet.lync.com/example/finance/AB12CD34?sl=1>
Join by phone
+44 20 7946 0958 (London)  English (United Kingdom)
Find a local number<https://dialin.lync.com/0000>
Conference ID: 5550001
${'.'.repeat(137)}`),
        meeting: ['Skype for Business', 'https://meet.lync.com/example/finance/AB12CD34', null, null],
        dialIn: { GB: 'tel:+442079460958,,5550001%23' },
        lead: 'Monthly close.',
    },
    "a person's own sentence with a link in it": {
        notes: `If the room is taken we use ${ZOOM} instead (passcode 246810).
Wi-Fi password: guest2027
Front desk: +44 113 496 0000`,
        meeting: ['Zoom', ZOOM, '855 5000 1111', '246810'],
        dialIn: { GB: null },
        lead: `If the room is taken we use ${ZOOM} instead (passcode 246810).
Wi-Fi password: guest2027
Front desk: +44 113 496 0000`,
    },
};
