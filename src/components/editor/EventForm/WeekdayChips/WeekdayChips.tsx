import { Pressable, View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import { weekOrder } from '@/events/time/plainDate';
import { WEEKDAY_NAMES } from '@/events/words/weekdayNames';
import { usePreferences } from '@/state/preferences';
import { useStyles } from './WeekdayChips.styles';

interface WeekdayChipsProps {
    chosen: number[];
    onChange: (chosen: number[]) => void;
}

export default function WeekdayChips({ chosen, onChange }: WeekdayChipsProps) {
    const styles = useStyles();
    const weekStart = usePreferences((settings) => settings.weekStart);
    return (
        <View style={styles.chips}>
            {weekOrder(weekStart).map((day) => {
                const checked = chosen.includes(day);
                return (
                    <Pressable
                        key={day}
                        role="checkbox"
                        aria-label={WEEKDAY_NAMES[day]}
                        aria-checked={checked}
                        onPress={() =>
                            onChange(checked ? chosen.filter((other) => other !== day) : [...chosen, day])
                        }
                        style={({ pressed }) => [
                            styles.chip,
                            checked && styles.checked,
                            pressed && styles.pressed,
                        ]}
                    >
                        <BodyText size="caption" weight="semibold" tone={checked ? 'onAccent' : 'text'}>
                            {WEEKDAY_NAMES[day].slice(0, 3)}
                        </BodyText>
                    </Pressable>
                );
            })}
        </View>
    );
}
