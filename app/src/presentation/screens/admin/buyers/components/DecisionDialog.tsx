import type { ReactElement } from 'react';
import { ApprovalSheet } from './ApprovalSheet';
import { LimitSheet } from './LimitSheet';
import { RejectionSheet } from './RejectionSheet';
import type { DecisionSheetProps } from './sheetProps';
import { SuspensionSheet } from './SuspensionSheet';

export type Decision = 'approve' | 'reject' | 'limit' | 'suspend' | 'reinstate';

export function DecisionDialog({
  decision,
  ...sheet
}: DecisionSheetProps & { decision: Decision }): ReactElement {
  switch (decision) {
    case 'approve':
      return <ApprovalSheet {...sheet} />;
    case 'reject':
      return <RejectionSheet {...sheet} />;
    case 'limit':
      return <LimitSheet {...sheet} />;
    case 'suspend':
    case 'reinstate':
      return <SuspensionSheet decision={decision} {...sheet} />;
  }
}
