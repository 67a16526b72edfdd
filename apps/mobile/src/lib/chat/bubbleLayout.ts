/** The width of an attachment or a shared card, in dp. It fits a bubble on a screen of 320 dp. */
export const BUBBLE_CONTENT_WIDTH = 236;
