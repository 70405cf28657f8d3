export const SEARCH_DEBOUNCE = 150;
export const LONG_PRESS = 350;
export const TOAST_TIME = 4000;
/** Long enough to read a failure, or to reach Undo with a screen reader. */
export const LONG_TOAST_TIME = 10_000;
/** Work that ends sooner than this shows no progress sheet. */
export const PROGRESS_DELAY = 300;
