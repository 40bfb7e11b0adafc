import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A compact field whose `label` is also its placeholder. */
export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      mode="search"
      icon="magnify"
      isLabelHidden
      placeholder={props.label}
      {...props}
    />
  );
}
