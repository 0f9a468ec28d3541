import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';
import type { PdfViewProps } from '../../media';

export function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  // Android's WebView has no PDF renderer.
  return Platform.OS === 'android' ? (
    <Pdf source={{ uri }} trustAllCerts={false} style={styles.view} onError={onError} />
  ) : (
    <WebView
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      style={styles.view}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
