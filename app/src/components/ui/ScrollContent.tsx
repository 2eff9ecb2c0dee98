import { createContext, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '../../styles/tokens';

/** Scrolls a view to the top, or as near to it as the content allows. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

type Props = ViewProps & { scrollTo: (y: number) => void };

/** The one child of a scroll view, whose fields can bring themselves into view. */
export function ScrollContent({ scrollTo, ...props }: Props) {
  const content = useRef<View>(null);

  function reveal(view: View) {
    if (!content.current) return;
    view.measureLayout(content.current, (_, top) => scrollTo(top - space.sm));
  }

  return (
    <RevealContext value={reveal}>
      <View ref={content} {...props} />
    </RevealContext>
  );
}
