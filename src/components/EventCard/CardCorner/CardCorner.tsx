import { memo } from 'react';
import RoundButton from '@/components/RoundButton/RoundButton';
import Arrival from '../Arrival/Arrival';
import { useCard } from '../cardContext';
import { styles } from './CardCorner.styles';

interface CardCornerProps {
    canGoBack: boolean;
}

export default memo(function CardCorner({ canGoBack }: CardCornerProps) {
    const { run } = useCard();
    return (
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
    );
});
