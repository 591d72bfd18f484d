import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  formatSetting,
  formatSettingError,
  parseSetting,
  stepSetting,
  type NumericSettingKey,
} from '../../../domain/settingsInput';
import {useLeaveEffect} from '../../../hooks/useLeaveEffect';

interface Draft {
  text: string;
  isRejected: boolean;
}

export interface NumericField {
  text: string;
  error: string | null;
  setText: (text: string) => void;
  commitText: () => void;
  canStep: (direction: 1 | -1) => boolean;
  stepValue: (direction: 1 | -1) => void;
}

/** Validates on commit, so that typing "2000" does not save 200 on the way. */
export function useNumericField(
  key: NumericSettingKey,
  value: number,
  onChange: (value: number) => void,
): NumericField {
  const [draft, setDraft] = useState<Draft | null>(null);
  const typedValue = draft && parseSetting(key, draft.text);
  const stepOrigin = typedValue ?? value;

  function commitText() {
    if (typedValue !== null) {
      setDraft(null);
      onChange(typedValue);
    } else if (draft) {
      setDraft({...draft, isRejected: true});
    }
  }

  useLeaveEffect(commitText);

  return {
    text: draft?.text ?? formatSetting(key, value),
    error: draft?.isRejected ? formatSettingError(key, value) : null,
    setText: text => setDraft({text, isRejected: false}),
    commitText,
    canStep: direction =>
      stepSetting(key, stepOrigin, direction) !== stepOrigin,
    stepValue(direction) {
      Keyboard.dismiss();
      setDraft(null);
      onChange(stepSetting(key, stepOrigin, direction));
    },
  };
}
