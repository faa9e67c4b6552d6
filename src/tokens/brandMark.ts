/** The Arcada mark: eight dots in an arch, in a square view box with side `size`. */
export const BRAND_MARK = {
  size: 100,
  cornerRadius: 24,
  dots: [
    { x: 25, y: 71, radius: 7.6 },
    { x: 26.5, y: 54, radius: 6.8 },
    { x: 32, y: 39, radius: 6.2 },
    { x: 43, y: 29, radius: 6 },
    { x: 57, y: 29, radius: 6 },
    { x: 68, y: 39, radius: 6.2 },
    { x: 73.5, y: 54, radius: 6.8 },
    { x: 75, y: 71, radius: 7.6 },
  ],
};
