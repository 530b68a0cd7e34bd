/** A browser holds animation frames back by itself when the GPU is behind. */
export function keepQueueShort(_context: WebGLRenderingContext, _mayWait: boolean): void {}
