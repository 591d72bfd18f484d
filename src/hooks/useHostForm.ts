import {useState} from 'react';
import {Keyboard} from 'react-native';
import {extractHost, parseHost} from '../domain/host';
import {useAppStores} from './useAppStores';

export interface HostForm {
  text: string;
  isInvalid: boolean;
  /** The host inside invalid text such as a URL. */
  suggestion: string | null;
  setText: (text: string) => void;
  /** The normalized text, or null after marking the field invalid. */
  validateText: () => string | null;
  submitText: () => void;
  submitHost: (host: string) => void;
}

/** The state of a host field. Invalid text leaves the session untouched. */
export function useHostForm(onSubmitted?: () => void): HostForm {
  const {sessionController} = useAppStores();
  const [{text, isInvalid}, setField] = useState({text: '', isInvalid: false});

  function setText(newText: string) {
    setField({text: newText, isInvalid: false});
  }

  function validateText() {
    const host = parseHost(text);
    setField({text, isInvalid: host === null});
    return host;
  }

  function submitHost(host: string) {
    if (sessionController.start(host)) {
      setText(host);
      Keyboard.dismiss();
      onSubmitted?.();
    }
  }

  function submitText() {
    const host = validateText();
    if (host !== null) {
      submitHost(host);
    }
  }

  const suggestion = isInvalid ? extractHost(text) : null;
  return {
    text,
    isInvalid,
    suggestion,
    setText,
    validateText,
    submitText,
    submitHost,
  };
}
