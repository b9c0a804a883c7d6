import { Component } from 'react';

/** Replaces a subtree that failed to render with `renderFallback({ error, retry })`. */
export class ErrorBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    retry = () => this.setState({ error: null });

    render() {
        const { error } = this.state;
        return error ? this.props.renderFallback({ error, retry: this.retry }) : this.props.children;
    }
}
