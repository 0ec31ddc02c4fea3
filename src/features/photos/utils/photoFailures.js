import { getUserMessage, isDiskFullError } from '../../../utils/errors';

/** Returns the message for the `errors` of failed imports, or null when there are none. */
export function describePhotoFailures(errors) {
  if (errors.length === 0) {
    return null;
  }
  const subject = errors.length === 1 ? '1 photo' : `${errors.length} photos`;
  const diskFullError = errors.find(isDiskFullError);
  const nextStep = diskFullError ? getUserMessage(diskFullError) : 'Please try again.';
  return `${subject} couldn’t be added. ${nextStep}`;
}
