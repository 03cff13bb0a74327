import {ApiError} from '../common/api-error.js';

export function createMessageNotFoundError(id: string): ApiError {
  return new ApiError(404, 'message_not_found', `Message ${id} does not exist`);
}
