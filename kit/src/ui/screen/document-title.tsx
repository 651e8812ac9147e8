import type { ReactNode } from 'react';

/** Only the web has a document title. */
export const DocumentTitle: (props: { title: string }) => ReactNode = () => null;
