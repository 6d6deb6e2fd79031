import type { Rupiah } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { colors, radii, spacing } from '../../../theme';
import { Text } from '../../common';

interface QrPlateProps {
  qrString: string;
  merchant: string | null;
  amount: Rupiah;
}

/** Leaves the quiet zone that readers need, even at 320 dp. */
const QR_SIZE = 240;

export function QrPlate({ qrString, merchant, amount }: QrPlateProps) {
  const strings = useStrings(depositStrings);
  const format = useFormat();
  return (
    <View style={styles.plate}>
      <Text font="bold" color="ink" align="center">
        {merchant}
      </Text>
      <View accessible role="img" aria-label={strings.qrCode}>
        <QRCode
          value={qrString}
          size={QR_SIZE}
          backgroundColor={colors.paper}
        />
      </View>
      <Text size="title" font="bold" color="ink" testID="pay-amount">
        {format.rupiah(amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
});
