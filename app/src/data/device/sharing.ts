import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../../domain/sharing';

// Built into Hermes, but missing from React Native's types.
declare function btoa(bytes: string): string;

const utf8Bytes = (text: string): string =>
  encodeURIComponent(text).replace(/%(..)/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );

export const sharing: Sharing = {
  async shareText(title, message) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },

  async shareFile({ name, mimeType, text }) {
    await Share.open({
      url: `data:${mimeType};base64,${btoa(utf8Bytes(text))}`,
      type: mimeType,
      // Android adds the type's extension itself.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      // The library's file provider cannot serve its default, the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
