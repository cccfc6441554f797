import { Children, Fragment, isValidElement } from 'react';

import { Divider } from './Divider';
import { Stack, type StackProps } from './Stack';

/** A `Stack` with a divider between its children. */
export function DividedList({ children, ...stackProps }: StackProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack {...stackProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Stack>
  );
}
