export function moveFocusTo(element: HTMLElement | null | undefined): void {
    // A browser would scroll a clipping parent to show the element, and shift the layout.
    element?.focus({ preventScroll: true });
}
