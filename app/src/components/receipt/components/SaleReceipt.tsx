import type { Transaction } from '@topup/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePreference } from '../../../hooks/usePreference';
import { useStrings } from '../../../hooks/useStrings';
import { receiptStrings } from '../../../strings/receipt';
import { spacing } from '../../../theme';
import { isFlagged } from '../../../utils/saleChanges';
import { Button, Checkbox, Notice } from '../../common';
import { SellingPriceDialog } from '../../pricing';
import { useReceipt } from '../hooks/useReceipt';
import { ReceiptPaper } from './ReceiptPaper';

interface SaleReceiptProps {
  sale: Transaction;
  /** The server did not answer, so this is the phone's copy. */
  isKeptCopy: boolean;
}

function whatIsMissing(sale: Transaction, isKeptCopy: boolean) {
  if (isFlagged(sale)) return 'codeLate';
  if (sale.awaitsCode) return 'codeNotYet';
  if (sale.sn !== null) return undefined;
  return sale.snIsRedeemable && isKeptCopy ? 'codeNotKept' : 'snNotYet';
}

/** The screen is turned towards customers, so the cost shows only inside the price dialog. */
export function SaleReceipt({ sale, isKeptCopy }: SaleReceiptProps) {
  const strings = useStrings(receiptStrings);
  const receipt = useReceipt(sale);
  const isOffline = useIsOffline();
  const [isSnLarge, setIsSnLarge] = usePreference('isSnLarge');
  const [isEditing, setIsEditing] = useState(false);
  const missing = whatIsMissing(sale, isKeptCopy);
  return (
    <>
      <View style={styles.tools}>
        <View style={styles.toggle}>
          {receipt.serial && (
            <Checkbox
              label={strings.snLarge}
              checked={isSnLarge}
              onChange={setIsSnLarge}
            />
          )}
        </View>
        <Button
          compact
          variant="text"
          icon="edit"
          label={strings.editPrice}
          disabled={isOffline}
          onPress={() => setIsEditing(true)}
          style={styles.edit}
        />
      </View>
      {missing && <Notice tone="pending" message={strings[missing]} />}
      <ReceiptPaper receipt={receipt} />
      {isEditing && (
        <SellingPriceDialog
          transaction={sale}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  toggle: { flex: 1 },
  edit: { maxWidth: '55%', paddingRight: 0 },
});
