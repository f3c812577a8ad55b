import { requireNativeModule } from 'expo';

/** The two functions that no Expo module offers. Their native code is in `app/modules/campus-system`. */
export const campusSystem = requireNativeModule<{
  /** Android only. */
  canScheduleExactAlarms: () => boolean;
  /** iOS only. On Android the manifest turns backups off. */
  excludeFromBackup: (directoryPath: string) => void;
}>('CampusSystem');
