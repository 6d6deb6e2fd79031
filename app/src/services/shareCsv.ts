import Share from 'react-native-share';

/** Android 9 and older give a file its ending only for this name of the type. */
const CSV_TYPE = 'text/comma-separated-values';

/** Closing the share sheet is not an error. */
export async function shareCsv(filename: string, text: string): Promise<void> {
  const bytes = unescape(encodeURIComponent(text));
  await Share.open({
    url: `data:${CSV_TYPE};base64,${btoa(bytes)}`,
    type: CSV_TYPE,
    filename,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
