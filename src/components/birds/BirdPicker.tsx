import { useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import type { Bird } from '../../models/bird';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface BirdPickerProps {
  birds: readonly Bird[];
  birdId: string | null;
  onChange: (birdId: string) => void;
  /** These birds get a check mark. */
  weighedBirdIds?: readonly string[];
}

export function BirdPicker({ birds, birdId, onChange, weighedBirdIds = [] }: BirdPickerProps) {
  const scrollView = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    scrollView.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - spacing.xxl), animated: false });
  }

  return (
    <ChipRow isScrollable ref={scrollView}>
      {birds.map(({ id, name }) => {
        const isWeighed = weighedBirdIds.includes(id);
        return (
          <View key={id} onLayout={id === birdId ? scrollToChip : undefined}>
            <Chip
              label={name}
              accessibilityLabel={isWeighed ? `${name}, weighed today` : name}
              icon={isWeighed ? 'check' : undefined}
              isSelected={id === birdId}
              onPress={() => onChange(id)}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}
