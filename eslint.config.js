const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import those after it. */
const LAYERS = ['app', 'components', 'scene', 'runtime', 'state', 'services', 'timeline', 'events', 'types'];

const NO_NETWORK = 'The app makes no network requests.';
const NETWORK_GLOBALS = [
    'fetch',
    'XMLHttpRequest',
    'WebSocket',
    'WebTransport',
    'EventSource',
    'RTCPeerConnection',
];
const NETWORK_IMPORTS = {
    regex: '^(expo/fetch|expo-(asset|file-system|network|updates|web-browser)|react-native-webview)(/|$)',
    message: NO_NETWORK,
};
const FRAMEWORK_IMPORTS = {
    regex: '^(@?react|@?expo|zustand)',
    message: 'This layer is pure: pass in what it needs.',
};

const NOT_IN_HERMES = "The phone's JavaScript engine does not have it.";
const { globalThis: MISSING_GLOBALS, ...missingByOwner } = require('./tests/support/hermesLacks.json');
const MISSING_MEMBERS = Object.entries(missingByOwner).flatMap(([object, names]) =>
    names.map((property) => (object.endsWith('.prototype') ? { property } : { object, property })),
);
const ITERATOR_HELPER =
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"]' +
    '[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]';

module.exports = defineConfig([
    globalIgnores(['android', 'ios', 'dist', 'out', 'test-results', '.expo']),
    expo,
    {
        settings: { 'import/resolver': { typescript: true } },
        // Libraries that export one thing both ways are imported as their own docs do.
        rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
    },
    { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
    { ignores: ['src/**'], languageOptions: { globals: globals.node } },
    { files: ['tests/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['e2e/**'],
        languageOptions: { globals: { probe: 'readonly' } },
        // A Playwright fixture that needs no other must still destructure its first argument.
        rules: { 'no-empty-pattern': 'off' },
    },
    {
        files: ['index.ts', 'src/**', 'modules/**'],
        rules: {
            'no-console': 'error',
            'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS] }],
            'no-restricted-globals': [
                'error',
                ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
                ...MISSING_GLOBALS.map((name) => ({ name, message: NOT_IN_HERMES })),
            ],
            'no-restricted-properties': [
                'error',
                ...[...NETWORK_GLOBALS, 'sendBeacon'].map((property) => ({ property, message: NO_NETWORK })),
                ...MISSING_MEMBERS.map((member) => ({ ...member, message: NOT_IN_HERMES })),
            ],
            'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message: NOT_IN_HERMES }],
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: `${__dirname}/src`,
                    zones: [...LAYERS, 'Tokens.ts', 'Limits.ts'].slice(1).map((target, index) => ({
                        target,
                        from: LAYERS.slice(0, index + 1),
                        message: `Imports run down this list: ${LAYERS.join(', ')}.`,
                    })),
                },
            ],
        },
    },
    {
        files: ['src/timeline/**', 'src/events/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: [NETWORK_IMPORTS, FRAMEWORK_IMPORTS] }] },
    },
    // fiber's elements take three's properties, which this rule takes for mistyped HTML.
    { files: ['src/scene/**'], rules: { 'react/no-unknown-property': 'off' } },
]);
