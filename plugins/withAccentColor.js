const {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const NAME = 'colorAccent';

const withColor = (value) => (mod) => ({
    ...mod,
    modResults: Colors.assignColorValue(mod.modResults, { name: NAME, value }),
});

/**
 * Gives Android's pickers and selection handles the app's accent, in place of the theme's teal.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = (config, { light, dark }) =>
    withAndroidStyles(
        withAndroidColorsNight(withAndroidColors(config, withColor(light)), withColor(dark)),
        (mod) => ({
            ...mod,
            modResults: Styles.assignStylesValue(mod.modResults, {
                add: true,
                parent: Styles.getAppThemeGroup(),
                name: NAME,
                value: `@color/${NAME}`,
            }),
        }),
    );
