import { withoutSeparators } from '@topup/contract';
import { Card, CopyButton, SerialNumber, Text } from '../../common';

interface PayeeNumberProps {
  label: string;
  number: string;
  /** Completes the copy button's accessible name. */
  what: string;
  note: string | null;
}

/** The account number or payment code that the money goes to. */
export function PayeeNumber({ label, number, what, note }: PayeeNumberProps) {
  const bare = withoutSeparators(number);
  return (
    <Card>
      <Text size="small" color="muted" align="center">
        {label}
      </Text>
      <SerialNumber value={bare} large />
      {note ? (
        <Text size="small" color="secondary" align="center">
          {note}
        </Text>
      ) : null}
      <CopyButton text={bare} what={what} />
    </Card>
  );
}
