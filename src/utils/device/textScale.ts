/** How much the app itself has to enlarge text. A phone applies the user's text size on its own. */
export const textScale: number = 1;
