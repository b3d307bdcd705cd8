import { Component } from "react";

import FaultPage from "@/src/components/features/faults/FaultPage";
import { logBug } from "@/src/store/bugStore";
import { startOver } from "@/src/store/startApp";

/** Catches a fault in drawing, which would otherwise close the app. React allows this only to a class. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    logBug(error);
    startOver();
  }

  render() {
    const { error } = this.state;
    return error ? (
      <FaultPage error={error} onBack={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
