const listeners: (() => void)[] = [];

// In the capture phase, because text fields keep their key presses to themselves.
document.addEventListener('keydown', ({ key }) => key === 'Escape' && listeners.at(-1)?.(), true);

export function onBackPress(listener: () => void): () => void {
    listeners.push(listener);
    return () => void listeners.splice(listeners.lastIndexOf(listener), 1);
}
