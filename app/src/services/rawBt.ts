import { Linking } from 'react-native';

export async function openRawBtStorePage(): Promise<void> {
  await Linking.openURL(
    'https://play.google.com/store/apps/details?id=ru.a402d.rawbtprinter'
  );
}
