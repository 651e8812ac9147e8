import { ChipGroup } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import type { MenuRow } from './menu-rows';

interface CategoryChipsProps {
  rows: MenuRow[];
  /** Null selects the first category. */
  selectedId: string | null;
  onSelect: (categoryId: string) => void;
}

export function CategoryChips({ rows, selectedId, onSelect }: CategoryChipsProps): ReactNode {
  const options = rows
    .filter((row) => row.kind === 'category')
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length < 2) return null;
  return (
    <ChipGroup
      label="Category"
      isLabelHidden
      isScrollable
      options={options}
      value={selectedId ?? options[0]?.value}
      onChange={onSelect}
    />
  );
}
