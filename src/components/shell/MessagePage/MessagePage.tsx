import type { ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import { useStyles } from './MessagePage.styles';

interface MessagePageProps {
    title: string;
    message: string;
    /** What the user can do about it. */
    children: ReactNode;
}

/** A whole screen that says why there is no timeline. */
export default function MessagePage({ title, message, children }: MessagePageProps) {
    const styles = useStyles();
    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <Image
                    aria-hidden
                    source={require('../../../../assets/icons/app.png')}
                    style={styles.emblem}
                />
                <BodyText role="heading" size="heading" weight="bold" style={styles.centred}>
                    {title}
                </BodyText>
                <BodyText tone="mutedText" style={styles.centred}>
                    {message}
                </BodyText>
                <View style={styles.buttons}>{children}</View>
            </ScrollView>
        </SafeAreaView>
    );
}
