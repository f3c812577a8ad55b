import { addPicture, PICTURE_LIMIT_MB } from '@campus/core/features/media/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { refuseLargeFile } from '@campus/core/content/file-limit';
import { api } from '../data/api';
import { useToast } from '../ui/use-toast';

export const PICTURE_TYPES = 'image/jpeg,image/png,image/webp,image/gif,image/svg+xml';

export function usePictureUpload(
  onStored: (url: string) => void,
): UseMutationResult<{ url: string }, Error, File> {
  const toast = useToast();
  return useMutation({
    mutationFn(file) {
      refuseLargeFile(file.size, PICTURE_LIMIT_MB);
      return api(addPicture, {}, { file });
    },
    onSuccess: ({ url }) => onStored(url),
    onError: (error) => toast(error),
  });
}
