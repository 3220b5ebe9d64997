import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Field } from '../../src/components/form/Field';
import { TextBox } from '../../src/components/form/TextBox';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import type { DateTimePickerProps } from '../../src/device/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: 'yyyy-MM-dd HH:mm' };
const TITLES = { date: 'Date', time: 'Time', datetime: 'Date and time' };

/** Takes the value as text, where the platform's picker does not exist. */
export function FakeDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const pickedDate = parse(text, PATTERNS[mode], value);
  // Like the native date pickers, this keeps the time of day.
  if (mode === 'date') pickedDate.setHours(new Date(value).getHours(), new Date(value).getMinutes());
  const timestamp = pickedDate.getTime();
  return (
    <Sheet
      title={TITLES[mode]}
      onClose={onCancel}
      footer={<Button label="Set" disabled={Number.isNaN(timestamp)} onPress={() => onConfirm(timestamp)} />}
    >
      <Field label={PATTERNS[mode]}>
        <TextBox label="Picker value" value={text} onChangeText={setText} />
      </Field>
    </Sheet>
  );
}
