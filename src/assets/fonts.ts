/** The argument of `useFonts`. Each key is the font's PostScript name. */
export const fonts = {
  'Inter-Regular': require('./fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('./fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('./fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('./fonts/Inter-Bold.ttf'),
};
