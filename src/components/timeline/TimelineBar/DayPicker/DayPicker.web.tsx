import { useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { useStyles } from './DayPicker.styles';
import { PICKER_LABEL, type DayPickerProps } from './dayPickerProps';

const OVER: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    cursor: 'pointer',
};

/** The browser's own input lies unseen over the heading, and shows itself when it is typed in. */
export default function DayPicker({ date, onPick, children }: DayPickerProps) {
    const [typing, setTyping] = useState(false);
    // The heading follows a frame later, and must not undo what is being typed meanwhile.
    const [entered, setEntered] = useState({ over: date, text: date });
    if (entered.over !== date) setEntered({ over: date, text: date });
    return (
        <View style={useStyles().target}>
            {children}
            <input
                type="date"
                aria-label={PICKER_LABEL}
                min="1000-01-01"
                max="9000-12-31"
                value={entered.text}
                onChange={({ target }) => {
                    setEntered({ over: date, text: target.value });
                    if (target.value && target.validity.valid) onPick(target.value);
                }}
                onClick={({ currentTarget }) => currentTarget.showPicker()}
                onKeyUp={() => setTyping(true)}
                onBlur={() => setTyping(false)}
                style={{ ...OVER, opacity: Number(typing) }}
            />
        </View>
    );
}
