import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { ButtonLink } from '../ui/ButtonLink';
import { StatusMessage } from '../ui/StatusMessage';

interface NotFoundPageProps {
  title: string;
  description: string;
  parent?: { label: string; href: string };
}

export function NotFoundPage({
  title,
  description,
  parent = { label: 'Drives', href: '/' },
}: NotFoundPageProps): ReactNode {
  return (
    <StatusMessage isPage icon={SearchX} title={title} description={description}>
      <ButtonLink href={parent.href}>Go to {parent.label}</ButtonLink>
    </StatusMessage>
  );
}
