import type { Reply } from '@/types/Calendar';

const mailbox = (name: string) => ({ name, email: `${name.toLowerCase().replaceAll(' ', '-')}@example.com` });
const ME = 'Design';

function invitedBy(organizer: string, replies: Record<string, Reply>) {
    const guests = Object.entries({ [organizer]: 'yes' as const, ...replies }).map(([name, reply]) => ({
        ...mailbox(name),
        reply,
        isMe: name === ME,
    }));
    return { organizer: mailbox(organizer), guests };
}

const MEET_RULE = `-::~:~::~${':~'.repeat(34)}::~:~::-`;

/** The user organises this one, so all of it can be edited. */
export const ownMeeting = {
    ...invitedBy(ME, { Product: 'yes', Research: 'yes', Support: 'maybe', 'Studio 2': 'yes', Web: 'none' }),
    notes: `Walk through the new onboarding screens and agree what ships this month.

${MEET_RULE}
Join with Google Meet: https://meet.google.com/aaa-mock-zzz
Or dial: (US) +1 202-555-0143 PIN: 555 010 222#

Learn more about Meet at: https://support.google.com/a/users/answer/9282720

Please do not edit this section.
${MEET_RULE}`,
};

export const zoomInvitation = {
    ...invitedBy('Product', {
        [ME]: 'yes',
        Finance: 'yes',
        Legal: 'no',
        Sales: 'none',
        Support: 'yes',
        Platform: 'none',
        'Room 4': 'yes',
    }),
    location: 'Room 4',
    notes: `Bring the numbers for both options.

──────────
Product is inviting you to a scheduled Zoom meeting.

Join Zoom Meeting
https://us02web.zoom.us/j/5550001111?pwd=c2FtcGxl

Meeting ID: 555 000 1111
Passcode: 482913

---

One tap mobile
+12025550143,,5550001111#,,,,*482913# US
+442079460958,,5550001111#,,,,*482913# United Kingdom

Find your local number: https://us02web.zoom.us/u/sample
──────────`,
};

export const teamsInvitation = {
    ...invitedBy('Finance', { [ME]: 'none', Operations: 'yes', Sales: 'maybe', 'Board room': 'yes' }),
    location: 'Microsoft Teams Meeting; Board room',
    timeZone: 'America/New_York',
    notes: `Please fill in your team’s sheet the day before.

${'_'.repeat(80)}
Microsoft Teams Need help?<https://aka.ms/JoinTeamsMeeting>
Join the meeting now<https://teams.microsoft.com/l/meetup-join/19%3ameeting_sample%40thread.v2/0>
Meeting ID: 555 010 222 333
Passcode: aB3cD4eF
________________________________
Dial in by phone
+44 20 7946 0958,,555010222#<tel:+442079460958,,555010222#> United Kingdom, London
Phone conference ID: 555 010 222#
${'_'.repeat(80)}`,
};
