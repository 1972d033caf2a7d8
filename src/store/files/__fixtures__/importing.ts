import type { TestDevice } from '../../../__fixtures__/testDevice';
import type { Importer } from '../importer';

export function aFile(content: string | Uint8Array, name = 'list.csv') {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => new Uint8Array(bytes) };
}

/** Gives an answer in the preview, and resolves to the state that follows. */
export async function answer(device: TestDevice, work: (importer: Importer) => unknown) {
  await device.app.files.withImporter(async (importer) => void (await work(importer)));
  return device.app.files.importStore.getState();
}

export const open = (device: TestDevice, content: string | Uint8Array, name?: string) =>
  answer(device, (importer) => importer.read(aFile(content, name), '.'));

export const paste = (device: TestDevice, text: string) =>
  answer(device, (importer) => importer.read(text, '.'));

export const confirm = (device: TestDevice) => answer(device, (importer) => importer.confirm());

export async function importFile(device: TestDevice, content: string) {
  const { preview } = await open(device, content);
  await confirm(device);
  return preview;
}

export async function copyOf(device: TestDevice) {
  await device.app.files.saveCopy();
  return device.files.shared.text;
}

export async function csvOf(device: TestDevice) {
  await device.app.files.exportCsv();
  return device.files.shared.text;
}

export const urgesOn = (device: TestDevice) =>
  [...device.state.urges.values()].sort((left, right) => left.id.localeCompare(right.id));

export const undo = (device: TestDevice) => device.app.lastAction.store.getState().last.undo();
