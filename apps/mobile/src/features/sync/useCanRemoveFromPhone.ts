import type { StoredDrive } from '../../database/driveRows';
import { useActiveUserId } from '../account/useAccount';

/** Samples may be removed only while their owner is signed in, since only then can they be downloaded again. */
export function useCanRemoveFromPhone(): (drive: StoredDrive) => boolean {
  const userId = useActiveUserId();
  return (drive) =>
    userId !== null && drive.ownerId === userId && drive.hasOnlineCopy && drive.hasLocalSamples;
}
