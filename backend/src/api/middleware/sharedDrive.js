import { requireSharedDrive } from '../../services/shareLinks.js';

/** Sets `request.drive` to the drive of the `shareToken` path parameter. */
export function createSharedDriveLookup(context) {
  return async function lookUpSharedDrive(request, _response, next) {
    request.drive = await requireSharedDrive(context, request.params.shareToken, request.ip);
    next();
  };
}
