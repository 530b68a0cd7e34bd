import { Linking, Platform } from 'react-native';
import { safeLink } from '@/events/invitation/links';

/** Hands a link to another app. Rejects if its scheme is not allowed, or no app takes it. */
export async function openLink(address: string): Promise<void> {
    const href = safeLink(address);
    if (!href) throw new Error('This kind of link is never opened');
    try {
        await Linking.openURL(href);
    } catch (error) {
        // An iPhone can always call. It asks first, and reports Cancel as a failure.
        const wasCancelled = href.startsWith('tel:') && Platform.OS === 'ios' && !Platform.isPad;
        if (!wasCancelled) throw error;
    }
}

export async function openInMaps(address: string): Promise<void> {
    const search = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';
    await Linking.openURL(search + encodeURIComponent(address));
}

/** Android has no link for a route that every maps app takes, so there the address is shown. */
export async function openDirections(address: string): Promise<void> {
    if (Platform.OS !== 'ios') return openInMaps(address);
    await Linking.openURL(`maps://?daddr=${encodeURIComponent(address)}`);
}
