import { Typography } from './Typography';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Typography variant="section" color="muted" role="heading">
      {children}
    </Typography>
  );
}
