import type { ReactElement } from 'react';
import { PageHeading } from '../shared/PageHeading';

export function NotFound(): ReactElement {
  return (
    <PageHeading title="Not found" about="Your role has no page at this address. Choose one from the menu." />
  );
}
