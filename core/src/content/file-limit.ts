import { ApiError } from '../api/errors';

export function refuseLargeFile(bytes: number, limitMb: number): void {
  if (bytes > limitMb * 2 ** 20)
    throw new ApiError('too_large', `That file is too large. The limit is ${limitMb} MB.`);
}
