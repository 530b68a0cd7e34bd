import { Fragment, useEffect, useRef } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import ListRow from '@/components/ui/ListRow/ListRow';
import PillButton from '@/components/ui/PillButton/PillButton';
import RadioRow from '@/components/ui/RadioRow/RadioRow';
import { moveFocusTo } from '@/services/accessibility';
import { onBackPress } from '@/services/backPress';
import type { OpenQuestion } from '@/state/question';
import { sizes } from '@/Tokens';
import { useStyles } from './QuestionDialog.styles';

interface QuestionDialogProps {
    question: OpenQuestion;
}

export default function QuestionDialog({ question }: QuestionDialogProps) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const heading = useRef<View>(null);
    const { title, message, choices, current, dismissLabel = 'Cancel', answer } = question;
    const dismiss = () => answer();
    const margins = { paddingTop: insets.top + sizes.gutter, paddingBottom: insets.bottom + sizes.gutter };

    useEffect(() => {
        Keyboard.dismiss();
        if (heading.current) moveFocusTo(heading.current);
        return onBackPress(() => answer());
    }, [answer]);

    return (
        <View style={[StyleSheet.absoluteFill, styles.scrim, margins]} onAccessibilityEscape={dismiss}>
            <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismiss} />
            <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
                <ScrollView>
                    <View ref={heading} accessible tabIndex={-1} style={styles.heading}>
                        <BodyText role="heading" size="heading" weight="bold" numberOfLines={3}>
                            {title}
                        </BodyText>
                        {message && <BodyText tone="mutedText">{message}</BodyText>}
                    </View>
                    {choices.map(({ value, destructive, ...choice }, index) => {
                        const row = { ...choice, onPress: () => answer(index) };
                        return (
                            <Fragment key={index}>
                                <View style={styles.rule} />
                                {current === undefined ? (
                                    <ListRow {...row} tone={destructive ? 'danger' : 'text'} />
                                ) : (
                                    <RadioRow {...row} checked={value === current} />
                                )}
                            </Fragment>
                        );
                    })}
                </ScrollView>
                <PillButton label={dismissLabel} onPress={dismiss} style={styles.dismiss} />
            </View>
        </View>
    );
}
