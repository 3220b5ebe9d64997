import { useWindowDimensions } from 'react-native';

import { ENTRY_KINDS, type EntryKind } from '../../models/journal/entry';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { ENTRY_ICONS } from '../ui/Icon';

import { ENTRY_KIND_LABELS } from './entryKindLabels';

interface KindChipsProps {
  /** Null selects every kind. */
  selectedKind: EntryKind | null;
  onChange: (kind: EntryKind | null) => void;
}

/** Below this window width at the default font scale, the four chips fit on one line only without their icons. */
const MIN_ICON_WINDOW_WIDTH = 384;

export function KindChips({ selectedKind, onChange }: KindChipsProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_ICON_WINDOW_WIDTH;
  return (
    <ChipRow isScrollable>
      <Chip label="All" isSelected={selectedKind === null} onPress={() => onChange(null)} />
      {ENTRY_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={ENTRY_KIND_LABELS[kind]}
          icon={hasIcons ? ENTRY_ICONS[kind] : undefined}
          isSelected={kind === selectedKind}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
