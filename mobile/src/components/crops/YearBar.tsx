import type { ReactElement } from 'react';

interface YearBarProps {
  cropId: string;
}

// SCAFFOLD: the crop's planting windows in the user's climate, with a mark for today.
export function YearBar(_props: YearBarProps): ReactElement | null {
  return null;
}
