import { Component, type ReactNode } from 'react';
import AlertTriangle from 'react-native-feather/icons/AlertTriangle';
import type { CrashReporter } from '../../device/types';
import { useLabels } from '../../hooks/useLabels';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

function Crashed({
  onRetry,
  children,
}: {
  onRetry: () => void;
  children: ReactNode;
}) {
  const t = useLabels();
  return (
    <Page>
      <EmptyState
        icon={AlertTriangle}
        title={t('crash.title')}
        hint={t('crash.message')}
      >
        <Button label={t('action.retry')} onPress={onRetry} />
        {children}
      </EmptyState>
    </Page>
  );
}

type Props = {
  crashReporter: CrashReporter;
  /** A button that must outlive a crash. */
  lifeline?: ReactNode;
  children: ReactNode;
};

/** The outbox lives outside React, so it keeps sending behind this screen. */
export class CrashBoundary extends Component<Props> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.report(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })}>
        {this.props.lifeline}
      </Crashed>
    );
  }
}
