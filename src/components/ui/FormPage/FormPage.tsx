import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/Tokens';
import BodyText from '../BodyText/BodyText';
import { useStyles } from './FormPage.styles';

interface FormPageProps {
    title: string;
    /** Buttons in the top bar, where the keyboard cannot cover them. */
    actions?: ReactNode;
    /** Room to leave under the last row, if more than the home bar needs. */
    bottomInset?: number;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

export default function FormPage({ title, actions, bottomInset, scrollRef, children }: FormPageProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const margins = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
    const paddingBottom = (bottomInset ?? insets.bottom) + sizes.gutter;
    return (
        // iOS's scroll view makes room for the keyboard by itself. Android, drawn edge to edge, does not.
        <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            style={[styles.page, margins]}
        >
            <View style={[styles.column, styles.topBar]}>
                <BodyText role="heading" size="heading" weight="bold" style={styles.title}>
                    {title}
                </BodyText>
                <View style={styles.actions}>{actions}</View>
            </View>
            <ScrollView
                ref={scrollRef}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    );
}
