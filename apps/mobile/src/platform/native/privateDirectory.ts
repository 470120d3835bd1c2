import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Implemented in modules/sotto-privacy/ios. */
interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): Promise<void>;
}

/** The parent directory of every file that holds user data. */
export function getPrivateDirectory(): Directory {
  return new Directory(Paths.document, 'private');
}

/** Idempotent. Call before writing: iOS drops the backup exclusion with a deleted directory. */
export async function createPrivateDirectory(): Promise<void> {
  const directory = getPrivateDirectory();
  directory.create({ idempotent: true });

  // On Android, the manifest's backup rules exclude all of the app's files.
  if (Platform.OS !== 'ios') return;
  const backupExclusion = requireNativeModule<BackupExclusionModule>('BackupExclusion');
  await backupExclusion.excludeFromBackup(directory.uri);
}
