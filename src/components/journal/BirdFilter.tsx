import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bird } from '../../models/bird';
import { joinDetails } from '../../utils/text';
import { BirdAvatar } from '../birds/BirdAvatar';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

const ALL_BIRDS_LABEL = 'All birds';

interface BirdFilterProps {
  birds: readonly Bird[];
  /** Null selects every bird. */
  birdId: string | null;
  onChange: (birdId: string | null) => void;
}

export function BirdFilter({ birds, birdId, onChange }: BirdFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = birds.find(({ id }) => id === birdId)?.name ?? ALL_BIRDS_LABEL;
  const archivedBirds = birds.filter(({ archivedAt }) => archivedAt !== null);

  function renderOption(optionId: string | null, leading: ReactNode, title: string, subtitle?: string) {
    const isSelected = optionId === birdId;
    function selectOption() {
      setIsOpen(false);
      onChange(optionId);
    }
    return (
      <Touchable
        key={optionId}
        role="radio"
        aria-checked={isSelected}
        aria-label={title}
        onPress={selectOption}
      >
        <ListRow
          leading={leading}
          title={title}
          subtitle={subtitle}
          trailing={isSelected && <Icon name="check" size={24} color="accentText" />}
        />
      </Touchable>
    );
  }

  function renderBird({ id, name, species, photoUri, archiveReason }: Bird) {
    const avatar = <BirdAvatar photoUri={photoUri} size={40} />;
    return renderOption(id, avatar, name, joinDetails([species, archiveReason]));
  }

  return (
    <View style={styles.container}>
      <Chip
        label={label}
        accessibilityLabel={`Bird filter: ${label}`}
        trailingIcon="chevron-down"
        isEmphasized={birdId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Show entries for" onClose={() => setIsOpen(false)}>
          <View>
            {renderOption(null, <IconTile name="book-open-variant" />, ALL_BIRDS_LABEL)}
            {birds.filter(({ archivedAt }) => archivedAt === null).map(renderBird)}
          </View>
          {archivedBirds.length > 0 && (
            <Section title="Archived">
              <View>{archivedBirds.map(renderBird)}</View>
            </Section>
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '52%' },
});
