import {type PropsWithChildren, useDeferredValue} from 'react';

/** Mounts `children` in a background render, so that they do not delay the first commit of their screen. */
const DeferredContent = ({children}: PropsWithChildren) => {
  const hasCommitted = useDeferredValue(true, false);
  return hasCommitted ? children : null;
};

export default DeferredContent;
