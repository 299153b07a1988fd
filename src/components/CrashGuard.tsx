import { Component, type ReactNode } from 'react';
import { CircleAlertIcon, Column, Notice } from '../ui';

export function Crashed({ onRetry }: { onRetry(): void }) {
  return (
    <Column grow style={{ justifyContent: 'center' }}>
      <Notice
        icon={CircleAlertIcon}
        tone="danger"
        title="Something went wrong"
        hint="Your drafts and unsent messages are safe. If this keeps happening, restart Hailwell."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Column>
  );
}

export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed ? (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
