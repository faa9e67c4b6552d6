export const RADII = { control: 10, card: 14, sheet: 20 };

export const TOUCH_TARGET_SIZE = 44;

export const MOTION_DURATION_MS = 200;

export const BREAKPOINTS = {
  /** From this window width, two columns fit. */
  mediumWidth: 720,
  /** From this window width, two columns fit beside the side tabs. */
  expandedWidth: 1000,
  /** Below this window height (a phone in landscape), content is arranged side by side. */
  regularHeight: 520,
  /** Above this font scale, dense rows reflow. */
  regularFontScale: 1.1,
};
