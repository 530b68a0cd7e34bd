import { memo } from 'react';
import { View } from 'react-native';
import { useCard } from '@/components/card/cardContext';
import PillButton from '@/components/ui/PillButton/PillButton';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { MIN_TOUCH_TARGET } from '@/Limits';
import { styles } from './CardActions.styles';

interface CardActionsProps {
    joinLink: string | undefined;
    readOnly: boolean;
}

const EDIT = { label: 'Edit', icon: 'create-outline', command: { kind: 'edit' } } as const;
const COPY = { label: 'Copy', icon: 'copy-outline', command: { kind: 'copy' } } as const;
const DELETE = { label: 'Delete', icon: 'trash-outline', command: { kind: 'delete' } } as const;

const join = (href: string) =>
    ({ label: 'Join', icon: 'videocam', command: { kind: 'link', href } }) as const;

/** The first thing that the user can do is the main button. */
export default memo(function CardActions({ joinLink, readOnly }: CardActionsProps) {
    const { run } = useCard();
    const [main, ...others] = [
        ...(joinLink ? [join(joinLink)] : []),
        ...(readOnly ? [COPY] : [EDIT, COPY, DELETE]),
    ];
    return (
        <View style={styles.actions}>
            <PillButton
                label={main.label}
                icon={main.icon}
                accent={main !== COPY}
                onPress={() => run(main.command)}
                style={styles.main}
            />
            {others.length > 0 && (
                <View style={styles.others}>
                    {others.map(({ label, icon, command }) => (
                        <RoundButton
                            key={label}
                            label={label}
                            icon={icon}
                            diameter={MIN_TOUCH_TARGET}
                            onPress={() => run(command)}
                        />
                    ))}
                </View>
            )}
        </View>
    );
});
