import type { ReactNode } from 'react';

import { Column } from '../../../ui/layout';
import { GuideText } from '../font/guide-text';

export interface TipText {
  /** A bold first line, for those who skim. */
  lead: string;
  text: string;
}

export function Tip({ lead, text }: TipText): ReactNode {
  return (
    <Column accessible>
      <GuideText isBold>{lead}</GuideText>
      <GuideText>{text}</GuideText>
    </Column>
  );
}
