import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { SyncStrip } from '../outbox/SyncStrip';
import { Column } from '../ui/layout';
import { Page } from '../ui/Page';
import { Header } from './Header';

type Props = {
  title: string;
  /** Drawn before the title. */
  mark?: ReactNode;
  /** An `IconButton` for the header's right end. */
  action?: ReactNode;
  /** A `Scroll` or a `List`, and then perhaps a `Footer`. */
  children: ReactNode;
};

/** The frame of every screen after sign-in. */
export function Screen({ title, mark, action, children }: Props) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Page edges={isTab ? ['top', 'left', 'right'] : undefined}>
      <Header title={title} isTab={isTab} mark={mark} action={action} />
      <SyncStrip />
      <Column fills>{children}</Column>
    </Page>
  );
}
