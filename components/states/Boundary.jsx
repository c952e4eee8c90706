import { Component } from 'react';

/** Shows `fallback(retry)` in place of children that crashed. */
export class Boundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { fallback, children } = this.props;
    return this.state.crashed ? fallback(() => this.setState({ crashed: false })) : children;
  }
}
