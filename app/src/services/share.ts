import Share from 'react-native-share';

/** Closing the share sheet is not an error. */
export async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}
