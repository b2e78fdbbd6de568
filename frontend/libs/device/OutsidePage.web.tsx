import type { OutsidePageProps } from './types';

/** The page keeps its own origin, and cannot steer the app's window. */
export const OutsidePage = ({ url, title }: OutsidePageProps) => (
  <iframe
    src={url}
    title={title}
    sandbox="allow-scripts allow-forms allow-same-origin allow-popups allow-modals"
    style={{ flex: 1, width: '100%', border: 0 }}
  />
);
