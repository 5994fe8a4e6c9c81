import type { ReactNode } from 'react';
import { Typography } from '@/components/ui/Typography';

/** A heading on the navy card. */
export function HeroTitle({ children }: { children: string }): ReactNode {
  return (
    <Typography role="heading" variant="title" color="inverseText">
      {children}
    </Typography>
  );
}

/** Secondary text on the navy card. Empty text takes no space. */
export function HeroText({ children }: { children: string | null }): ReactNode {
  return children ? (
    <Typography variant="label" color="inverseTextSecondary">
      {children}
    </Typography>
  ) : null;
}
