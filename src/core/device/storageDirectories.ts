/** The latest backup, kept only while another app may still be reading it. */
export const EXPORT_DIRECTORY = 'exports';
/** The files of a restore that is not installed yet. */
export const STAGING_DIRECTORY = 'staging';

/** Every directory of `FileStorage` that holds the user's current data. */
export const USER_DATA_DIRECTORIES = [
  'attachments',
  'downloads',
  'files',
  'screenshots',
  EXPORT_DIRECTORY,
];
