import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../../domain/sharing';

export const sharing: Sharing = {
  async shareText(title, message) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async shareFile({ name, mimeType, base64 }) {
    await Share.open({
      url: `data:${mimeType};base64,${base64}`,
      type: mimeType,
      // Android adds the type's extension itself.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      // The library's file provider cannot serve its default, the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
