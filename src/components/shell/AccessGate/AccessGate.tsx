import { Image, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import PillButton from '@/components/ui/PillButton/PillButton';
import { styles } from './AccessGate.styles';

interface AccessGateProps {
    denied: boolean;
    onAllow: () => void;
    onOpenSettings: () => void;
}

export default function AccessGate({ denied, onAllow, onOpenSettings }: AccessGateProps) {
    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <Image
                    aria-hidden
                    source={require('../../../../assets/icons/app.png')}
                    style={styles.emblem}
                />
                <BodyText role="heading" size="heading" weight="bold" style={styles.centred}>
                    {denied ? 'Calendar access was denied' : 'See your days as capsules'}
                </BodyText>
                <BodyText tone="mutedText" style={styles.centred}>
                    {denied
                        ? 'The timeline cannot show your events without it. Give this app full access to your calendar in Settings.'
                        : 'The app shows and edits the events in this phone’s calendar. They stay on the phone: there is no account, network use or tracking.'}
                </BodyText>
                <View style={styles.buttons}>
                    {denied && <PillButton accent label="Open Settings" onPress={onOpenSettings} />}
                    {/* Also when denied: Android reports a prompt that was only dismissed as a denial. */}
                    <PillButton accent={!denied} label="Allow calendar access" onPress={onAllow} />
                </View>
            </ScrollView>
        </SafeAreaView>
    );
}
