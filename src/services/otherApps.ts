import { Linking, Platform } from 'react-native';
import { safeLink } from '@/events/invitation/links';

/** Hands a link to another app. Rejects if its scheme is not allowed, or no app takes it. */
export async function openLink(address: string): Promise<void> {
    const href = safeLink(address);
    if (!href) throw new Error('This kind of link is never opened');
    await Linking.openURL(href);
}

export async function openInMaps(place: string): Promise<void> {
    const search = Platform.OS === 'ios' ? 'maps://?q=' : 'geo:0,0?q=';
    await Linking.openURL(search + encodeURIComponent(place));
}
