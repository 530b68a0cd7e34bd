const DIRECTIONS: Record<string, 1 | -1> = { ArrowLeft: -1, ArrowRight: 1 };

export function onArrowKey(listener: (direction: 1 | -1) => void): () => void {
    const onKey = ({ key, altKey, metaKey, shiftKey }: KeyboardEvent) => {
        if (key in DIRECTIONS && !altKey && !metaKey && !shiftKey) listener(DIRECTIONS[key]);
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
}
