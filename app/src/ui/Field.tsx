import type { ReactElement, ReactNode } from 'react';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Hides the label visually. It remains the input's accessible name. */
  hideLabel?: boolean;
  hint?: string;
  /** Replaces the hint and is announced. */
  error?: string;
}

interface FieldLayoutProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="captionStrong">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <Row align="flex-start">
          <Column grow>
            {error ? (
              <Text role="alert" aria-live="assertive" variant="caption" color="danger">
                {error}
              </Text>
            ) : null}
            {hint && !error ? (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            ) : null}
          </Column>
          {counter}
        </Row>
      )}
    </Column>
  );
}
