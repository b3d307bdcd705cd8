import { Component, createContext, createElement } from "react";
import { Dimensions, StyleSheet } from "react-native";

const ROW_HEIGHT = 74;

const Hidden = createContext(false);

/**
 * Fabric's view, with just enough layout for FlashList: a row has one height, and all else
 * fills the window. Under `display: "none"` a view has no size until it has been shown.
 */
export default class NativeView extends Component {
  static contextType = Hidden;
  laidOut = false;
  reported = false;

  get layout() {
    const { width, height } = Dimensions.get("window");
    const isRow = "index" in this.props;
    return { x: 0, y: 0, width, height: isRow ? ROW_HEIGHT : height };
  }

  componentDidMount() {
    this.componentDidUpdate();
  }

  componentDidUpdate() {
    if (this.reported || !this.laidOut || !this.props.onLayout) return;
    this.reported = true;
    const nativeEvent = { layout: this.layout };
    this.timer = setTimeout(() => this.props.onLayout?.({ nativeEvent }));
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  measureLayout(_relativeTo, report) {
    if (this.laidOut) report(...Object.values(this.layout));
    else report(0, 0, 0, 0);
  }

  measure() {}
  measureInWindow() {}
  setNativeProps() {}

  render() {
    const { style, children } = this.props;
    const hidden =
      this.context || StyleSheet.flatten(style)?.display === "none";
    this.laidOut ||= !hidden;
    return createElement(
      "View",
      this.props,
      createElement(Hidden, { value: hidden }, children),
    );
  }
}
