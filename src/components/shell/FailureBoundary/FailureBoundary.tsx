import { Component, type ReactNode } from 'react';
import FailureDetails from '@/components/ui/FailureDetails/FailureDetails';
import PillButton from '@/components/ui/PillButton/PillButton';
import MessagePage from '../MessagePage/MessagePage';

interface FailureBoundaryProps {
    /** Puts away whatever may have caused the failure, before the children mount again. */
    onReset: () => void;
    children: ReactNode;
}

interface FailureBoundaryState {
    failure: { error: unknown } | null;
}

/** Without it an error in any render leaves a blank screen. Only a class can catch one. */
export default class FailureBoundary extends Component<FailureBoundaryProps, FailureBoundaryState> {
    state: FailureBoundaryState = { failure: null };

    static getDerivedStateFromError = (error: unknown) => ({ failure: { error } });

    private reset = () => {
        this.props.onReset();
        this.setState({ failure: null });
    };

    render() {
        const { failure } = this.state;
        if (!failure) return this.props.children;
        return (
            <MessagePage
                title="Something went wrong"
                message="This screen could not be shown. Your calendar is not affected."
            >
                <PillButton accent label="Back to the timeline" onPress={this.reset} />
                <FailureDetails error={failure.error} />
            </MessagePage>
        );
    }
}
