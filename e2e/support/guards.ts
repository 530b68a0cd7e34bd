import type { BrowserContext } from '@playwright/test';
import { removeWhatHermesLacks } from '../../tests/support/hermes';
import lacking from '../../tests/support/hermesLacks.json';

const GL_COMPLAINT = /INVALID_(ENUM|VALUE|OPERATION|FRAMEBUFFER_OPERATION)|THREE\.WebGLProgram/;

/** Returns the list that fills with whatever a phone would not survive, or a user would not accept. */
export async function guard(context: BrowserContext, siteUrl: string): Promise<string[]> {
    const violations: string[] = [];
    const report = (message: string) => void (violations.includes(message) || violations.push(message));
    const isForeign = (url: URL) => url.host !== new URL(siteUrl).host;

    context.on('weberror', (problem) =>
        report(`page error: ${problem.error().stack?.split('\n', 3).join('\n')}`),
    );
    context.on('console', (message) => {
        // The test clock catches what a timer throws, and logs it.
        const thrown = message.type() === 'error' && /^\w*Error: /.test(message.text());
        if (thrown) report(`page error: ${message.text()}`);
        else if (GL_COMPLAINT.test(message.text())) report(`GL error: ${message.text()}`);
    });
    await context.route(isForeign, (route) => {
        report(`request to ${route.request().url()}`);
        return route.abort();
    });
    await context.routeWebSocket(isForeign, (socket) => {
        report(`request to ${socket.url()}`);
        return socket.close();
    });
    await context.exposeFunction('reportViolation', report);
    await context.addInitScript(removeWhatHermesLacks, lacking);
    return violations;
}
