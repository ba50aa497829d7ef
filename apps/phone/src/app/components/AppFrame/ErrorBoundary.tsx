import { i18n } from '@bim/text';
import type { ReactNode } from 'react';
import { Component } from 'react';
import { ErrorState } from '../../componentUI';

/** The store lives outside React, so drawing the screens again loses nothing. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
	override state = { hasCrashed: false };

	static getDerivedStateFromError() {
		return { hasCrashed: true };
	}

	override render() {
		if (!this.state.hasCrashed) return this.props.children;
		return <ErrorState message={i18n.t('problem.crashed')} onRetry={() => this.setState({ hasCrashed: false })} />;
	}
}
