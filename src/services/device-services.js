import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { deleteCachedFiles } from './cached-files';
import { copyText } from './clipboard';
import { pickFile } from './file-picker';
import { NativeDatePicker } from './NativeDatePicker';
import { sharePdf, shareText } from './sharing';

/** Everything that App needs from the device. */
export const deviceServices = {
  keyValueStore: AsyncStorage,
  getNow: Date.now,
  createId: randomUUID,
  copyText,
  hideSplashScreen,
  shareText,
  sharePdf,
  pickFile,
  deleteCachedFiles,
  DatePicker: NativeDatePicker,
};
