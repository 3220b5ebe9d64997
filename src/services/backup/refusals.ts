import { UserFacingError } from '../../models/errors';

export const REFUSAL_MESSAGES = {
  empty: 'This file holds no records. Choose another backup.',
  foreign: 'This is not a Tiercel backup. Choose a ZIP made by Back up, or a file made by Export as JSON.',
  manifest: 'This is one part of a backup that was unzipped. Choose the ZIP itself.',
  ambiguous: 'This ZIP holds more than one backup. Zip each one separately.',
  unsupported:
    'This ZIP has a password or an unusual compression. Choose the original backup, or unzip this one and zip it again without a password.',
  truncated: 'This backup is incomplete: its end is missing. Download or copy it again.',
  corrupted: 'This backup is damaged. Try another copy, or an earlier backup.',
  oversized: 'This file is too large. A backup can be up to 2 GB, and no part of it over 32 MB.',
  newer: 'This backup was made by a newer Tiercel. Update the app to restore it.',
};

export function createRefusal(cause: keyof typeof REFUSAL_MESSAGES, message: string): UserFacingError {
  return new UserFacingError(message, REFUSAL_MESSAGES[cause]);
}
