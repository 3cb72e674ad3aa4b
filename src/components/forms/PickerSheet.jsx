import { useState } from 'react';
import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';

function PickerSheetBody({ initialValue, renderPicker, onConfirm }) {
  const [value, setValue] = useState(initialValue);
  return (
    <SheetBody footer={<Button label="Done" onPress={() => onConfirm(value)} />}>
      {renderPicker(value, setValue)}
    </SheetBody>
  );
}

/** A sheet for an inline native picker, `renderPicker(value, onChange)`. Done confirms its value. */
export function PickerSheet({ title, onDismiss, ...bodyProps }) {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <PickerSheetBody {...bodyProps} />
    </Sheet>
  );
}
