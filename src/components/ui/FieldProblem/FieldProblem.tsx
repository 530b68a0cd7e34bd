import BodyText from '../BodyText/BodyText';
import { styles } from './FieldProblem.styles';

interface FieldProblemProps {
    message?: string;
}

export default function FieldProblem({ message }: FieldProblemProps) {
    if (!message) return null;
    return (
        <BodyText role="alert" size="caption" tone="danger" style={styles.message}>
            {message}
        </BodyText>
    );
}
