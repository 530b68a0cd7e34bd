import { memo } from 'react';
import Arrival from '@/components/card/Arrival/Arrival';
import { useCard } from '@/components/card/cardContext';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { useStyles } from './CardCorner.styles';

interface CardCornerProps {
    canGoBack: boolean;
}

export default memo(function CardCorner({ canGoBack }: CardCornerProps) {
    const styles = useStyles();
    const { run } = useCard();
    return (
        <>
            <Arrival block="corner" style={styles.grabber} />
            <Arrival block="corner" style={styles.corner}>
                {canGoBack && (
                    <RoundButton
                        icon="chevron-back"
                        label="Back to the list"
                        onPress={() => run({ kind: 'pick', event: null })}
                    />
                )}
                <RoundButton icon="close" label="Close" onPress={() => run({ kind: 'close' })} />
            </Arrival>
        </>
    );
});
