import { StyleSheet } from 'react-native';
import { themed } from '@/state/appearance';
import { radii } from '@/Tokens';

export const useStyles = themed((palette) =>
    StyleSheet.create({
        banner: {
            position: 'absolute',
            alignSelf: 'center',
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            paddingHorizontal: 16,
            paddingVertical: 10,
            borderRadius: radii.pill,
            backgroundColor: palette.sceneChip,
            pointerEvents: 'box-none',
        },
        message: { flexShrink: 1 },
    }),
);
