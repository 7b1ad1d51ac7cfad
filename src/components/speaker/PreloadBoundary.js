import { Component } from 'react';

/**
 * Holds back the rendering error of a preloaded section until that section is
 * opened, so that one broken screen leaves the others usable.
 */
export class PreloadBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error && this.props.isOpen) {
      throw error;
    }
    return error ? null : this.props.children;
  }
}
