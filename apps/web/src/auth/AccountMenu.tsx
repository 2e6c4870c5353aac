import { authEndpoints, type User } from '@engine-telemetry/core/api/authEndpoints';
import { useMutation } from '@tanstack/react-query';
import { CircleUser, LogOut } from 'lucide-react';
import type { ReactNode } from 'react';

import { apiClient } from '../api/apiClient';
import { describeError } from '../api/describeError';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { ItemText } from '../ui/ItemText';
import { MenuLabel } from '../ui/MenuLabel';
import { Popover } from '../ui/Popover';
import surfaces from '../ui/surfaces.module.css';

export function AccountMenu({ user }: { user: User }): ReactNode {
  const signOut = useMutation({
    mutationFn: () => apiClient.sendRequest(authEndpoints.signOut, {}),
    // A new document leaves none of the user's data in memory.
    onSuccess: () => location.replace('/sign-in'),
  });

  return (
    <Popover variant="plain" icon={CircleUser} label={<MenuLabel name="Account" value={user.email} />}>
      <div className={surfaces.row}>
        <Avatar email={user.email} />
        <ItemText title={user.email} detail="Signed in" />
      </div>
      {signOut.isError && <ErrorText message={describeError(signOut.error)} />}
      <Button icon={LogOut} isBusy={signOut.isPending} onClick={() => signOut.mutate()}>
        Sign out
      </Button>
    </Popover>
  );
}
