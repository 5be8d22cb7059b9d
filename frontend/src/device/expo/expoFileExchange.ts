import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { FileExchange } from '../fileAdapters';

/** The characters that a file system reserves, or that Android refuses in a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]^%#\t\r\n]+/g;

/** Export buttons are in the header, so the iPad's popover points at its trailing end. */
const ANCHOR_INSET = 64;

export const expoFileExchange: FileExchange = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    // Some Android providers report no `asset.size`; the cached copy always has one.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache: on Android the receiving app reads it after this call resolves.
    const file = new File(Paths.cache, 'exports', name.replace(RESERVED_CHARACTERS, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);

    const anchor = { x: Dimensions.get('window').width - ANCHOR_INSET, y: ANCHOR_INSET };
    await shareAsync(file.uri, { mimeType, dialogTitle: name, anchor });
  },
};
