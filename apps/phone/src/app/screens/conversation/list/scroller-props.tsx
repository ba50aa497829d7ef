/** On a phone FlashList's own scroll view holds the reader's place. */
export const SCROLLER_PROPS = {};
