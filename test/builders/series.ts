/** The fields of a series that decide its units. Its window spans its values. */
export function buildSeries({
  modality = 'CT',
  minimum = 0,
  maximum = 3000,
  sliceCount = 10,
  pixelFormat = 'gray16',
}) {
  return {
    details: { modality },
    pixelFormat,
    slices: Array.from({ length: sliceCount }),
    isSliceSpacingMissing: false,
    valueRange: { minimum, maximum },
    defaultWindow: { center: (minimum + maximum) / 2, width: maximum - minimum },
  };
}
