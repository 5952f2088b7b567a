import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/core/crash-reports';
import { queryCache } from '@/core/query-cache';
import { Button } from '@/components/controls/button';
import { EntryPage } from '@/components/pages/entry-page';
import { Txt } from '@/components/base/txt';

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly startAgain = (): void => {
    // A stored list may be what broke the screen.
    queryCache.clear();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EntryPage eyebrow="Sorry" headline="Something went wrong.">
        <Txt colour="soft">This screen could not be shown. Your bookings are safe on the server.</Txt>
        <Button label="Back to the start" onPress={this.startAgain} />
      </EntryPage>
    );
  }
}
