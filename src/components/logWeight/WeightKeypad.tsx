import { useRef } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeightCodecs } from '../../hooks/weights/useWeightCodecs';
import type { WeightLogForm } from '../../hooks/weights/useWeightLogForm';
import { applyKeypadKey, type KeypadKey } from '../../models/keypad';

import { Keypad } from './Keypad';

interface WeightKeypadProps {
  form: WeightLogForm;
  /** Where the step keys start while the field is empty. */
  previousWeightG: number | undefined;
  /** Called after each key that edits the weight. */
  onEdit: () => void;
  onSave: () => void;
  onSaveAndNext?: () => void;
}

/** Connects the keypad to the form's weight. It does not subscribe to the value, so a key press does not re-render it. */
export function WeightKeypad({ form, previousWeightG, onEdit, ...saveProps }: WeightKeypadProps) {
  const { system } = useAppContext();
  const { locale } = useFormatter();
  const { weightCodec } = useWeightCodecs();
  const hasTyped = useRef(false);

  function setText(text: string) {
    system.playHaptic('keyPress');
    hasTyped.current = true;
    form.clearErrors('weightG');
    form.setValue('weightG', text, { shouldDirty: true });
    onEdit();
  }

  function pressKey(key: KeypadKey) {
    // As in a field with its text selected, the first digit replaces a stored weight.
    const text = key.type === 'digit' && !hasTyped.current ? '' : form.getValues('weightG');
    setText(applyKeypadKey(text, key, locale.decimalSeparator));
  }

  function stepWeight(changeG: number) {
    const text = form.getValues('weightG');
    const weightG = (text === '' ? previousWeightG : weightCodec.parseText(text).value) ?? 0;
    setText(weightCodec.formatValue(Math.max(0, weightG + changeG)));
  }

  return <Keypad onKey={pressKey} onStep={stepWeight} onClear={() => setText('')} {...saveProps} />;
}
