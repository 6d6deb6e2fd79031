import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { SerialNumber, Text } from '../../common';
import type { Receipt, ReceiptLine } from '../utils/receiptModel';
import { Paper, PaperRule } from './Paper';

interface ReceiptPaperProps {
  receipt: Receipt;
  isSnLarge: boolean;
}

function PaperLine({
  label,
  value,
  isTotal,
}: ReceiptLine & { isTotal?: boolean }) {
  return (
    <View style={styles.line}>
      <Text
        size={isTotal ? 'body' : 'small'}
        font={isTotal ? 'bold' : 'regular'}
        color={isTotal ? 'ink' : 'fadedInk'}
      >
        {label}
      </Text>
      <Text
        size={isTotal ? 'title' : 'small'}
        font={isTotal ? 'bold' : 'semibold'}
        color="ink"
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

export function ReceiptPaper({ receipt, isSnLarge }: ReceiptPaperProps) {
  const { serial } = receipt;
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
        <PaperLine isTotal {...receipt.total} />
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
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
