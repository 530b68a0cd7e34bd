import PillButton from '@/components/ui/PillButton/PillButton';
import type { Access } from '@/state/permission';
import MessagePage from '../MessagePage/MessagePage';

interface AccessGateProps {
    access: Exclude<Access, 'granted'>;
    onAllow: () => void;
    onRetry: () => void;
    onOpenSettings: () => void;
}

const WORDS = {
    checking: { title: 'Opening your calendar', message: 'The phone is taking longer than usual to answer.' },
    unknown: {
        title: 'Your calendar did not answer',
        message: 'Calendar access could not be checked. Your events are not affected.',
    },
    undetermined: {
        title: 'See your days as capsules',
        message:
            'The app shows and edits the events in this phone’s calendar. They stay on the phone: there is no account, network use or tracking.',
    },
    denied: {
        title: 'Calendar access was denied',
        message:
            'The timeline cannot show your events without it. Give this app full access to your calendar in Settings.',
    },
};

export default function AccessGate({ access, onAllow, onRetry, onOpenSettings }: AccessGateProps) {
    const denied = access === 'denied';
    const checking = access === 'checking';
    return (
        <MessagePage {...WORDS[access]}>
            {denied && <PillButton accent label="Open Settings" onPress={onOpenSettings} />}
            {checking || access === 'unknown' ? (
                <PillButton accent label="Retry" busy={checking} disabled={checking} onPress={onRetry} />
            ) : (
                // Also when denied: Android reports a prompt that was only dismissed as a denial.
                <PillButton accent={!denied} label="Allow calendar access" onPress={onAllow} />
            )}
        </MessagePage>
    );
}
