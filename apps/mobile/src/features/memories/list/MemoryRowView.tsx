import type { ReactElement } from 'react';

import { SectionLabel } from '../../../components';
import { DraftCard } from './DraftCard';
import type { DraftRow } from './draftRows';
import { HeroCard } from './HeroCard';
import { MemoryCard } from './MemoryCard';
import type { MemoryRow } from './memoryRows';

export function MemoryRowView({ row }: { row: MemoryRow | DraftRow }): ReactElement {
  switch (row.type) {
    case 'heading':
      return <SectionLabel title={row.title} />;
    case 'hero':
      return <HeroCard memory={row.memory} today={row.today} />;
    case 'memory':
      return <MemoryCard memory={row.memory} />;
    case 'draft':
    case 'kept':
      return <DraftCard row={row} />;
  }
}
