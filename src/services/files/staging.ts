/** Holds the files of unfinished work. Each launch deletes it. */
export const STAGING_ROOT_DIRECTORY = 'staging';

export function getStagingDirectory(id: string): string {
  return `${STAGING_ROOT_DIRECTORY}/${id}`;
}
