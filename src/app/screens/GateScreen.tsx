import AccessGate from '@/components/shell/AccessGate/AccessGate';
import { openSystemSettings } from '@/services/systemSettings';
import { showFailure, showNotice } from '@/state/notice';
import { checkPermission, requestPermission, usePermission } from '@/state/permission';

const isDenied = () => usePermission.getState().permission === 'denied';

async function allow() {
    const wasDenied = isDenied();
    await requestPermission();
    // After a denial the phone may refuse without showing a prompt, and the button would seem dead.
    if (wasDenied && isDenied()) showNotice('Access is still off. Turn it on in Settings.');
}

export default function GateScreen() {
    const access = usePermission(({ permission }) => permission);
    if (access === 'granted') return null;
    return (
        <AccessGate
            access={access}
            onRetry={checkPermission}
            onAllow={allow}
            onOpenSettings={() => openSystemSettings().catch(showFailure)}
        />
    );
}
