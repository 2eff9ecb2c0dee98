import { Alert } from '@mantine/core';
import { Component, type ReactNode } from 'react';
import { wordError } from '../services/messages';

/** A page that breaks mustn't take the safety alerts down with it. */
export class PageBoundary extends Component<{ children: ReactNode }> {
  override state = { failure: '' };

  static getDerivedStateFromError(error: unknown) {
    return { failure: wordError(error) };
  }

  override render() {
    if (!this.state.failure) return this.props.children;
    return (
      <Alert
        color="red"
        title="This page could not be shown. Reload to try again."
      >
        {this.state.failure}
      </Alert>
    );
  }
}
