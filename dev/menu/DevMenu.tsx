import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '../../src/components/form/Field';
import { SaveErrorBanner } from '../../src/components/form/SaveErrorBanner';
import { Chip } from '../../src/components/ui/Chip';
import { ChipRow } from '../../src/components/ui/ChipRow';
import { Sheet } from '../../src/components/ui/Sheet';
import { Touchable } from '../../src/components/ui/Touchable';
import { useAppContext } from '../../src/hooks/useAppContext';
import { createStyleHook } from '../../src/theme/themeContext';
import { radii, spacing } from '../../src/theme/tokens';
import type { FakeControl } from '../fakes/fakeControl';
import { loadSampleData, SAMPLE_SET_NAMES, type SampleSetName } from '../sampleData/loadSampleData';

function ControlField({ control }: { control: FakeControl }) {
  const [selectedMode, setSelectedMode] = useState(control.mode);
  function selectMode(mode: string) {
    Object.assign(control, { mode });
    setSelectedMode(mode);
  }
  return (
    <Field label={control.label}>
      <ChipRow>
        {control.modes.map((mode) => (
          <Chip
            key={mode}
            label={mode}
            accessibilityLabel={`${control.label}: ${mode}`}
            isSelected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** Opens from a handle in the left gutter, where the app has no controls. */
export function DevMenu({ controls }: { controls: readonly FakeControl[] }) {
  const styles = useStyles();
  const { database } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const load = useMutation({
    mutationFn: (name: SampleSetName) => loadSampleData(database, name),
    onSuccess: () => setIsOpen(false),
    meta: { hasInlineError: true },
  });

  if (!isOpen) {
    return (
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={styles.grip} />
      </Touchable>
    );
  }
  return (
    <Sheet title={load.isPending ? 'Loading sample data…' : 'Dev menu'} onClose={() => setIsOpen(false)}>
      <Field label="Sample data" hint="Replaces earlier sample birds and keeps your own.">
        <ChipRow>
          {SAMPLE_SET_NAMES.map((name) => (
            <Chip key={name} label={name} onPress={() => load.mutate(name)} />
          ))}
        </ChipRow>
      </Field>
      <SaveErrorBanner error={load.error} />
      {controls.map((control) => (
        <ControlField key={control.label} control={control} />
      ))}
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  handle: { position: 'absolute', left: 0, top: '40%', width: spacing.md, height: 64 },
  grip: {
    flex: 1,
    width: 6,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: palette.textSecondary,
  },
}));
