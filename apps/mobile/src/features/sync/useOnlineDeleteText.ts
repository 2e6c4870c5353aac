import { useActiveUserId } from '../account/useAccount';
import { useIsOnline } from './useIsOnline';

const DELETE_TEXTS = {
  drive: {
    effect: 'Its online copy and its share links are deleted too.',
    remainingAccess: 'Until then, anyone with a link or access can still see it.',
  },
  vehicle: {
    effect: 'Its online copy is deleted too, and everyone you invited loses access.',
    remainingAccess: 'Until then, they still have access.',
  },
};

/** Returns what a delete confirmation must say about the online copy, or null when there is none. */
export function useOnlineDeleteText(
  kind: 'drive' | 'vehicle',
  { ownerId, hasOnlineCopy }: { ownerId: string | null; hasOnlineCopy: boolean },
): string | null {
  const userId = useActiveUserId();
  const isOnline = useIsOnline();
  if (!hasOnlineCopy) return null;

  const { effect, remainingAccess } = DELETE_TEXTS[kind];
  if (userId !== ownerId) {
    return `${effect} That happens once its owner signs in on this phone. ${remainingAccess}`;
  }
  return isOnline ? effect : `${effect} That happens once this phone is back online. ${remainingAccess}`;
}
