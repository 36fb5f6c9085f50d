// The native modules of expo-sharing and expo-document-picker. expo-file-system ships an in-memory mock.
import { installExpoModule } from './installExpoModule';

export const shareAsync = jest.fn();
export const getDocumentAsync = jest.fn();

installExpoModule('ExpoSharing', { shareAsync });
installExpoModule('ExpoDocumentPicker', { getDocumentAsync });
