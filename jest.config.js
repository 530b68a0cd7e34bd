const shippedUntransformed = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'three',
    'htmlparser2',
    'entities',
    'dom(handler|utils|elementtype|-serializer)',
    'linkify-it',
    'uc.micro',
];

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/tests'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
        '<rootDir>/tests/support/withoutMissingBuiltins.js',
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/nativeMocks.js',
    ],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${shippedUntransformed.join('|')}))`],
};
