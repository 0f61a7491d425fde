import { Component, createElement } from 'react';
import { getFocusedInput, setFocusedInput } from './fakeKeyboard';

let nextViewTag = 1;

/** A TextInput that takes and loses the focus, and with it the keyboard. */
export class FakeTextInput extends Component {
  static State = { currentlyFocusedInput: getFocusedInput };

  viewTag = nextViewTag++;

  componentDidMount() {
    if (this.props.autoFocus) this.focus();
  }

  componentWillUnmount() {
    this.blur();
  }

  focus() {
    setFocusedInput(this);
  }

  blur() {
    if (getFocusedInput() === this) setFocusedInput(null);
  }

  emitFocusEvent(handlerName) {
    this.props[handlerName]?.({ nativeEvent: { target: this.viewTag } });
  }

  render() {
    return createElement('TextInput', this.props);
  }
}
