import { LOCALIZERS } from '@/i18n/localizer';

import { formatFailureCause, formatFailureTitle, formatRemainingTime } from './importText';

it.each([
  [0, 'About 5 s left'],
  [41, 'About 45 s left'],
  [58, 'About 1 min left'],
  [170, 'About 3 min left'],
])('formats %d remaining seconds as "%s"', (seconds, expected) => {
  expect(formatRemainingTime(LOCALIZERS.en, seconds)).toBe(expected);
});

it.each([
  ['model_too_large', 'Could not read this model'],
  ['unsupported_compression', 'Unsupported compression'],
  ['encrypted_archive', 'Could not read this study'],
  ['disk_full', 'The import did not finish'],
])('titles the error %s "%s"', (error, expected) => {
  expect(formatFailureTitle(LOCALIZERS.en, error)).toBe(expected);
});

it('describes an unknown error code as unexpected', () => {
  expect(formatFailureCause(LOCALIZERS.en, 'future_code')).toMatch(/^An unexpected error/);
});
