import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BodyText from '@/components/ui/BodyText/BodyText';
import { announce } from '@/services/accessibility';
import { clearNotice, useNotice } from '@/state/notice';
import { sizes } from '@/Tokens';
import { useStyles } from './NoticeBar.styles';

const readingTime = (message: string) => 3000 + 50 * message.length;

/** The toast. It sits under the top bar, where no keyboard or card can cover it, and takes no touches. */
export default function NoticeBar() {
    const styles = useStyles();
    const top = useSafeAreaInsets().top + sizes.topBar + 8;
    const notice = useNotice((state) => state.notice);

    useEffect(() => {
        if (!notice) return;
        announce(notice.message);
        const timer = setTimeout(clearNotice, readingTime(notice.message));
        return () => clearTimeout(timer);
    }, [notice]);

    if (!notice) return null;
    return (
        <View style={[styles.strip, { top }]}>
            <View role="alert" style={styles.bar}>
                <BodyText tone="card">{notice.message}</BodyText>
            </View>
        </View>
    );
}
