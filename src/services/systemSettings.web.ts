export const openSystemSettings = (): Promise<void> =>
    Promise.reject(new Error('On a phone, this opens the settings for this app.'));
