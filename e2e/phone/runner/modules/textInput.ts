import type { AppProcess } from '../engine/appProcess';
import { SENDS_EVENTS, type StandIn } from '../engine/nativeModules';
import { drawParagraph } from '../pictures/svg';
import { stateOf } from '../stateOf';
import { KEYBOARD_MS, keyboardOf } from '../views/keyboard';
import { layOutParagraph, type Paragraph } from '../views/paragraph';
import { contentBoxOf } from '../views/text';
import type { Color, View, ViewKind } from '../views/view';

/** A field holds its own text. React's is taken only once React has seen every edit. */
export const contentOf = stateOf((field: View) => ({ text: field.props.text ?? '', edits: 0 }));

/** One edit by the user, which leaves this text in the field. */
export function edit(app: AppProcess, field: View, wanted: string): void {
  const { multiline, maxLength } = field.props;
  const content = contentOf(field);
  const text = multiline ? wanted : wanted.replace(/\r?\n/g, ' ');
  content.text = text.slice(0, Number(maxLength ?? Infinity));
  content.edits += 1;
  app.views.remeasure(field);
  const change = { text: content.text, eventCount: content.edits };
  app.views.emit(field, 'topChange', change, { byUser: true });
}

function announceKeyboard(app: AppProcess, height: number): void {
  const { os, screen } = app.phone;
  const verb = height > 0 ? 'Show' : 'Hide';
  const frame = { screenX: 0, screenY: screen.height - height, width: screen.width, height };
  if (os === 'ios') {
    const event = { endCoordinates: frame, duration: KEYBOARD_MS, easing: 'keyboard' };
    app.emit(`keyboardWill${verb}`, event);
    app.after(KEYBOARD_MS, () => app.emit(`keyboardDid${verb}`, event));
  } else {
    // Android has no event beforehand, and leaves the navigation bar out of the height.
    const endCoordinates = { ...frame, height: Math.max(0, height - screen.insets.bottom) };
    app.emit(`keyboardDid${verb}`, { endCoordinates, duration: 0, easing: 'keyboard' });
  }
}

export const standIn: StandIn = (app) => {
  const keyboard = keyboardOf(app);
  app.events.on('keyboard', (height) => announceKeyboard(app, height));

  function paragraphIn(field: View, maxWidth: number): Paragraph {
    const { props } = field;
    const { text } = contentOf(field);
    const span = text
      ? { text, style: props }
      : {
          text: props.placeholder || ' ',
          style: { ...props, color: props.placeholderTextColor as Color },
        };
    return layOutParagraph([span], props.multiline ? maxWidth : Infinity, app.phone);
  }

  function takeText(field: View, editsSeen: unknown, text: string | null | undefined): void {
    const content = contentOf(field);
    if (text == null || (editsSeen ?? 0) !== content.edits) return;
    content.text = text;
    app.views.remeasure(field);
  }

  const focus = (field: View): void => {
    if (field.props.editable !== false) keyboard.focus(field);
  };
  const blur = (field: View): void => {
    if (keyboard.field === field) keyboard.focus(null);
  };

  const input: ViewKind = {
    role: 'textbox',
    isLeaf: true,
    measure: paragraphIn,
    mounted: (field) => field.props.autoFocus && focus(field),
    updated(field, before) {
      const { text, mostRecentEventCount } = field.props;
      if (text !== before.text) takeText(field, mostRecentEventCount, text);
    },
    unmounted: blur,
    tapped: focus,
    commands: { focus, blur, setTextAndSelection: takeText },
    draw(field) {
      const box = contentBoxOf(field);
      const paragraph = paragraphIn(field, box.width);
      const y = box.y + (field.props.multiline ? 0 : (box.height - paragraph.height) / 2);
      return drawParagraph(paragraph, { ...box, y }, field.props.textAlign);
    },
  };
  return {
    turbo: { KeyboardObserver: app.phone.os === 'ios' ? SENDS_EVENTS : null },
    views: {
      RCTSinglelineTextInputView: input,
      RCTMultilineTextInputView: input,
      AndroidTextInput: input,
    },
  };
};
