import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';
import { filesOf } from './fileSystem';

/** What the user chooses the next time the picker opens. With nothing, they close it. */
export const pickerOf = stateOf<Phone, { next?: { name: string; content: Buffer } }>(() => ({}));

export const standIn: StandIn = (app) => ({
  expo: {
    ExpoDocumentPicker: {
      getDocumentAsync: () =>
        app.later(() => {
          const picker = pickerOf(app.phone);
          const { next } = picker;
          delete picker.next;
          if (!next) return { canceled: true, assets: null };
          // Both systems copy it into this folder, under a name of their own.
          const uri = 'file:///cache/DocumentPicker/picked';
          filesOf(app.phone).set(uri, next.content);
          return { canceled: false, assets: [{ uri, name: next.name, size: next.content.length }] };
        }),
    },
  },
});
