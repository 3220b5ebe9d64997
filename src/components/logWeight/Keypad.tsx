import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsShortScreen } from '../../hooks/weights/useIsShortScreen';
import type { KeypadKey } from '../../models/keypad';
import { GRAMS_PER_OUNCE } from '../../models/units';
import { useSettingsStore } from '../../stores/settingsStore';
import { createStyleHook } from '../../theme/themeContext';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const FRACTIONS = [
  { label: '¼', decimals: '25' },
  { label: '½', decimals: '5' },
  { label: '¾', decimals: '75' },
];

interface KeyProps extends TouchableProps {
  label?: string;
  children?: ReactNode;
  isPrimary?: boolean;
  /** Sets the label in a smaller size. */
  isWord?: boolean;
}

function Key({ label, isPrimary, isWord, children, ...props }: KeyProps) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <Touchable
      {...props}
      style={[styles.key, isShortScreen && styles.shortKey, isPrimary && styles.primaryKey]}
    >
      {children ?? (
        <AppText
          variant={isWord ? 'label' : 'title'}
          color={isPrimary ? 'onAccent' : 'text'}
          isCentered
          isCompact
          style={styles.keyLabel}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

function useStep(): { label: string; stepG: number } {
  const { scalarWeightUnit, formatDecimal } = useFormatter();
  const showGramTenths = useSettingsStore((settings) => settings.showGramTenths);
  if (scalarWeightUnit === 'oz') return { label: '¼', stepG: GRAMS_PER_OUNCE / 4 };
  return showGramTenths ? { label: formatDecimal(0.1, 1), stepG: 0.1 } : { label: '1', stepG: 1 };
}

interface KeypadProps {
  onKey: (key: KeypadKey) => void;
  onStep: (changeG: number) => void;
  onClear: () => void;
  onSave: () => void;
  /** Adds a "Save and next" key. */
  onSaveAndNext?: () => void;
}

export function Keypad({ onKey, onStep, onClear, onSave, onSaveAndNext }: KeypadProps) {
  const styles = useStyles();
  const { weightUnit, scalarWeightUnit, locale } = useFormatter();
  const step = useStep();
  const renderDigits = (digits: string) =>
    [...digits].map((digit) => (
      <Key key={digit} label={digit} onPress={() => onKey({ type: 'digit', digit })} />
    ));

  return (
    <View style={styles.keypad}>
      {weightUnit === 'lboz' && (
        <View style={styles.row}>
          {FRACTIONS.map(({ label, decimals }) => (
            <Key key={label} label={label} onPress={() => onKey({ type: 'fraction', decimals })} />
          ))}
          <Key label="lb" aria-label="Pounds" onPress={() => onKey({ type: 'pounds' })} />
        </View>
      )}
      <View style={styles.row}>
        {renderDigits('123')}
        <Key aria-label="Backspace" onPress={() => onKey({ type: 'backspace' })} onLongPress={onClear}>
          <Icon name="backspace-outline" size={24} />
        </Key>
      </View>
      <View style={styles.row}>
        {renderDigits('456')}
        <Key
          label={`+${step.label}`}
          aria-label={`Add ${step.label} ${scalarWeightUnit}`}
          onPress={() => onStep(step.stepG)}
        />
      </View>
      <View style={styles.row}>
        {renderDigits('789')}
        <Key
          label={`−${step.label}`}
          aria-label={`Subtract ${step.label} ${scalarWeightUnit}`}
          onPress={() => onStep(-step.stepG)}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.halfRow}>
          <Key
            label={locale.decimalSeparator}
            aria-label="Decimal separator"
            onPress={() => onKey({ type: 'separator' })}
          />
          {renderDigits('0')}
        </View>
        <View style={styles.halfRow}>
          <Key isWord={onSaveAndNext !== undefined} isPrimary label="Save" onPress={onSave} />
          {onSaveAndNext && <Key isWord isPrimary label="Save and next" onPress={onSaveAndNext} />}
        </View>
      </View>
    </View>
  );
}

const KEY_GAP = 6;

const useStyles = createStyleHook((palette) => ({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  halfRow: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: palette.surfaceRaised,
  },
  shortKey: { minHeight: MIN_TOUCH_SIZE },
  primaryKey: { backgroundColor: palette.accent },
  keyLabel: { fontWeight: '600' },
}));
