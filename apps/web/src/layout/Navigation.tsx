import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';

const SECTIONS = [
  { label: 'Drives', href: '/', pathPattern: /^\/($|drives\/)/ },
  { label: 'Vehicles', href: '/vehicles', pathPattern: /^\/vehicles/ },
  { label: 'Shared with me', href: '/shared', pathPattern: /^\/shared/ },
];

export function Navigation(): ReactNode {
  const [path] = useLocation();
  return SECTIONS.map(({ label, href, pathPattern }) => (
    <Link key={href} href={href} aria-current={pathPattern.test(path) ? 'page' : undefined}>
      {label}
    </Link>
  ));
}
