const { withDangerousMod, XML } = require('expo/config-plugins');
const path = require('node:path');

const DEVELOPMENT_ONLY = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

/**
 * Takes the network away from Android release builds, so that the system itself keeps the app offline.
 * `blockedPermissions` would also cut a development build off from its server.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            await XML.writeXMLAsync({
                path: path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
                xml: {
                    manifest: {
                        $: {
                            'xmlns:android': 'http://schemas.android.com/apk/res/android',
                            'xmlns:tools': 'http://schemas.android.com/tools',
                        },
                        'uses-permission': DEVELOPMENT_ONLY.map((name) => ({
                            $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
                        })),
                    },
                },
            });
            return mod;
        },
    ]);
