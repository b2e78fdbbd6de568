import { WebView } from 'react-native-webview';
import type { OutsidePageProps } from './types';

/** Another party's web page. It keeps no cookies, and a link to a card issuer's app opens that app. */
export const OutsidePage = ({ url, title }: OutsidePageProps) => (
  <WebView source={{ uri: url }} accessibilityLabel={title} incognito startInLoadingState />
);
