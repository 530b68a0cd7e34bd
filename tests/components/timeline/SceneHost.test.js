import { act, fireEvent, render, screen } from '@testing-library/react-native';
import SceneHost from '@/components/timeline/SceneHost/SceneHost';
import TimelineScene from '@/scene/TimelineScene';

jest.mock('@/scene/TimelineScene', () => jest.fn());

const mounted = jest.fn();
function WorkingScene() {
    require('react').useEffect(() => void mounted(), []);
    return null;
}

beforeEach(() => {
    mounted.mockClear();
    TimelineScene.mockImplementation(WorkingScene);
});

test('a scene that cannot start gives a message, and a retry that works', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    TimelineScene.mockImplementation(() => {
        throw new Error('No GL');
    });
    render(<SceneHost>{(canvas) => canvas}</SceneHost>);
    expect(screen.getByText(/could not be drawn/)).toBeTruthy();

    TimelineScene.mockImplementation(WorkingScene);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.queryByText(/could not be drawn/)).toBeNull();
    expect(mounted).toHaveBeenCalledTimes(1);
});

test('a dead GL context gets a new Canvas, with no message', () => {
    render(<SceneHost>{(canvas) => canvas}</SceneHost>);
    act(() => TimelineScene.mock.lastCall[0].onContextLost());
    expect(mounted).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/could not be drawn/)).toBeNull();
});
