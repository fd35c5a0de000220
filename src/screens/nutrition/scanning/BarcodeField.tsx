import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, TextField } from '../../../components';
import { spacing } from '../../../theme';
import { normalizeBarcode } from '../../../utils/barcodes';

interface BarcodeFieldProps {
  isLoading: boolean;
  /** Receives the normalized code. */
  onSubmit: (barcode: string) => void;
}

export function BarcodeField({ isLoading, onSubmit }: BarcodeFieldProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitText() {
    const barcode = normalizeBarcode(text);
    if (!barcode) return setError('Check the digits, including any at each end of the bars.');
    Keyboard.dismiss();
    onSubmit(barcode);
  }

  return (
    <TextField
      label="Or type the digits"
      inputMode="numeric"
      returnKeyType="search"
      maxLength={20}
      value={text}
      error={error}
      onChangeText={changeText}
      onSubmitEditing={submitText}
      trailing={
        <Button
          label="Look up"
          variant="text"
          isLoading={isLoading}
          disabled={text === ''}
          style={styles.button}
          onPress={submitText}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: spacing.md } });
