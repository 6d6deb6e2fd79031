import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { DetailRow, SerialNumber, Text } from '../../common';
import type { Receipt, ReceiptLine } from '../utils/receiptModel';
import { Paper, PaperRule } from './Paper';

interface ReceiptPaperProps {
  receipt: Receipt;
}

function PaperLine(line: ReceiptLine) {
  return <DetailRow {...line} color="ink" labelColor="fadedInk" />;
}

export function ReceiptPaper({ receipt }: ReceiptPaperProps) {
  const { serial } = receipt;
  const isSnLarge = serial?.isLarge;
  const serialSection = serial && (
    <>
      <View style={styles.lines}>
        <Text size="small" color="fadedInk" align="center">
          {serial.label}
        </Text>
        <SerialNumber value={serial.value} large={isSnLarge} color="ink" />
      </View>
      <PaperRule />
    </>
  );
  return (
    <Paper
      shopName={receipt.shopName}
      title={receipt.title}
      footer={receipt.footer}
    >
      {/* A large SN comes first, so that a small phone shows it whole. */}
      {isSnLarge && serialSection}
      <View style={styles.lines}>
        {receipt.details.map((line, index) => (
          <PaperLine key={index} {...line} />
        ))}
      </View>
      <PaperRule />
      {!isSnLarge && serialSection}
      <View style={styles.lines}>
        {receipt.charges.map((line) => (
          <PaperLine key={line.label} {...line} />
        ))}
        <DetailRow strong {...receipt.total} color="ink" labelColor="ink" />
      </View>
      {receipt.notice ? (
        <Text size="small" color="ink" align="center">
          {receipt.notice}
        </Text>
      ) : null}
    </Paper>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs + spacing.xxs },
});
