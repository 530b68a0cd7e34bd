import { View } from 'react-native';
import BodyText from '@/components/ui/BodyText/BodyText';
import FieldProblem from '@/components/ui/FieldProblem/FieldProblem';
import TextBox, { type TextBoxProps } from '../TextBox/TextBox';
import { styles } from './TextField.styles';

interface TextFieldProps extends TextBoxProps {
    problem?: string;
}

export default function TextField({ problem, ...box }: TextFieldProps) {
    return (
        <>
            <View style={styles.field}>
                <BodyText aria-hidden size="caption" tone="mutedText">
                    {box.label}
                </BodyText>
                <TextBox invalid={!!problem} {...box} />
            </View>
            <FieldProblem message={problem} />
        </>
    );
}
