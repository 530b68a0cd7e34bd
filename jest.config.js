const shippedUntransformed = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'three/examples',
    'htmlparser2',
    'entities',
    'dom(handler|utils|elementtype|-serializer)',
    'linkify-it',
    'uc.micro',
];

const shared = {
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
        '<rootDir>/tests/support/withoutMissingBuiltins.js',
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/nativeMocks.js',
    ],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        // The build that needs no transform, which each project would otherwise repeat.
        '^three$': '<rootDir>/node_modules/three/build/three.cjs',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${shippedUntransformed.join('|')}))`],
};

/** The whole app runs once as each phone builds it. */
const onPhone = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/phone'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
});

module.exports = {
    projects: [
        {
            ...shared,
            displayName: 'parts',
            preset: 'jest-expo',
            roots: ['<rootDir>/tests'],
            testPathIgnorePatterns: ['<rootDir>/tests/phone/'],
        },
        onPhone('android'),
        onPhone('ios'),
    ],
};
