import { usePreference } from '../../../hooks/usePreference';
import { useStrings } from '../../../hooks/useStrings';
import { printingStrings } from '../../../strings/printing';
import { PAPER_COLUMNS, PAPER_WIDTHS } from '../../../utils/slip';
import { SectionTitle, Segmented, Text } from '../../common';
import { PrintSlipButton } from './PrintSlipButton';

interface PrinterSettingsProps {
  shopName: string;
  footer: string;
}

/** Too short for a token, so that a test print cannot pass for a receipt. */
const SAMPLE_SN = '0123 4567 8901';

export function PrinterSettings({ shopName, footer }: PrinterSettingsProps) {
  const strings = useStrings(printingStrings);
  const [width, setWidth] = usePreference('paperWidth');
  const ruler = `|${'='.repeat(PAPER_COLUMNS[width] - 2)}|`;
  return (
    <>
      <SectionTitle title={strings.printer} />
      <Segmented
        label={strings.paperWidth}
        options={PAPER_WIDTHS.map((value) => ({
          value,
          label: strings.paper(value),
        }))}
        value={width}
        onChange={setWidth}
      />
      <Text size="small" color="muted">
        {strings.paperHint}
      </Text>
      <PrintSlipButton
        compact
        variant="secondary"
        label={strings.testPrint}
        content={[
          [{ centred: shopName, isBold: true }, { centred: strings.testPrint }],
          [
            { centred: strings.paper(width) },
            { centred: ruler },
            { centred: strings.rulerHelp },
          ],
          [
            { centred: strings.sampleSn },
            { serial: SAMPLE_SN, isDouble: true },
          ],
          [{ centred: footer }],
        ]}
      />
    </>
  );
}
