import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { sizes } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        page: { flex: 1, backgroundColor: palette.page },
        column: {
            alignSelf: 'center',
            width: '100%',
            maxWidth: sizes.maxContentWidth,
            paddingHorizontal: sizes.gutter,
        },
        topBar: {
            minHeight: sizes.topBar,
            paddingVertical: 5,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            alignContent: 'center',
            justifyContent: 'flex-end',
            columnGap: 8,
        },
        title: { flexGrow: 1 },
        actions: { flexDirection: 'row', flexShrink: 1, gap: 8 },
        content: { paddingTop: 8, gap: 18 },
    }),
);
