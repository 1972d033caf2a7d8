import type { AppProcess } from '../engine/appProcess';
import { ignoring, type StandIn } from '../engine/nativeModules';
import { drawParagraph } from '../pictures/svg';
import { layOutParagraph } from '../views/paragraph';
import type { Color, View, ViewKind } from '../views/view';

const itemsOf = (picker: View): { label: string; value?: unknown; textColor?: Color }[] =>
  picker.props.items as [];

export function choose({ phone, views }: AppProcess, picker: View, label: string): void {
  const index = itemsOf(picker).findIndex((item) => item.label === label);
  if (index < 0) throw new Error(`The picker has no "${label}".`);
  const newValue = itemsOf(picker)[index]!.value;
  if (phone.os === 'ios') views.emit(picker, 'topChange', { newValue, newIndex: index });
  else views.emit(picker, 'topSelect', { position: index });
}

/** @react-native-picker/picker. Only the chosen item is drawn. */
export const standIn: StandIn = ({ phone }) => {
  const picker: ViewKind = {
    role: 'combobox',
    isLeaf: true,
    commands: ignoring('setNativeSelected setNativeSelectedIndex focus blur'),
    draw(view) {
      const { frame, props } = view;
      const text = itemsOf(view)[Number(props.selectedIndex ?? props.selected ?? 0)]?.label ?? '';
      const style = { fontSize: 16, color: props.color };
      const paragraph = layOutParagraph([{ text, style }], Infinity, phone);
      const y = (frame.height - paragraph.height) / 2;
      return drawParagraph(paragraph, { ...frame, x: 0, y }, 'center');
    },
  };
  return {
    views: { RNCPicker: picker, RNCAndroidDropdownPicker: picker, RNCAndroidDialogPicker: picker },
  };
};
