import type { ReactNode } from 'react';
import { Txt } from '../text/Txt';
import { Row, Stack } from './Stack';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <Stack>
      <Row>
        <Stack grow>
          <Txt variant="heading" role="heading" aria-level={2}>
            {title}
          </Txt>
        </Stack>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
