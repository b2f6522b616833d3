import type { ReactNode } from 'react';

import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/layout';
import { Disclosure, type DisclosureProps } from './disclosure';
import { Tip, type TipText } from './tip';

interface ArticleProps extends Pick<DisclosureProps, 'icon' | 'iconColor'> {
  text: { title: string; summary: string; tips?: TipText[] };
  /** Shown after the tips. */
  children?: ReactNode;
}

export function Article({ text, children, ...iconProps }: ArticleProps): ReactNode {
  return (
    <Card isList>
      <Disclosure headingLevel={2} title={text.title} summary={text.summary} {...iconProps}>
        <Divider />
        {text.tips?.map((tip) => (
          <Tip key={tip.lead} {...tip} />
        ))}
        {children}
      </Disclosure>
    </Card>
  );
}
