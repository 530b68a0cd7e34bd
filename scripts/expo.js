// Expo's CLI with no account, no usage reports and no downloads of its own.
for (const name of ['EXPO_OFFLINE', 'EXPO_NO_TELEMETRY', 'EXPO_UNSTABLE_HEADLESS']) process.env[name] ??= '1';

require('expo/bin/cli');
