// Metro bundles all that a library's index names. It leaves out these parts, which the app never runs.

const EVERYWHERE = [
  // The app has its own wording, and stores no schemas.
  /^zod\/v4\/(locales\/index|classic\/(from-json-schema|deserialize)|core\/serialize)\./,
];

const ON_THE_WEB = [
  // Every list is a FlashList of one column.
  /^react-native-web\/.*\/(Flat|Section|Virtualized)List\//,
  /^@shopify\/flash-list\/.*\/(benchmark\/|(Grid|Masonry)LayoutManager)/,
  // Every control is a Pressable.
  /^react-native-web\/.*\/exports\/(Touchable\w*|Button|CheckBox|Switch|Picker|PanResponder)\//,
  // The app draws its own headers and tab bar, and only the stock ones mix colours.
  /^@react-navigation\/elements\/.*\/(Header(BackButton|SearchBar)?|PlatformPressable)\.js$/,
  /^@react-navigation\/bottom-tabs\/.*\/BottomTabItem\.js$/,
  /^color\//,
  // Ids need only random bytes, and sign-in a digest.
  /^expo-crypto\/build\/aes\//,
];

exports.isUnusedModule = (file, platform) => {
  const inPackage = file.replaceAll('\\', '/').split('/node_modules/').at(-1);
  const unused = platform === 'web' ? [...EVERYWHERE, ...ON_THE_WEB] : EVERYWHERE;
  return unused.some((pattern) => pattern.test(inPackage));
};
