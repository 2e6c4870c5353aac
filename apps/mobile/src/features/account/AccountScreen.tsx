import type { ReactNode } from 'react';

import { SignedInAccount } from './SignedInAccount';
import { SignedOutAccount } from './SignedOutAccount';
import { useAccount } from './useAccount';

export function AccountScreen(): ReactNode {
  const { user } = useAccount();
  return user === null ? <SignedOutAccount /> : <SignedInAccount user={user} />;
}
